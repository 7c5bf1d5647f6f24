import * as z from 'zod/mini';
import { listOf, Timestamp } from './fields.js';
import { route } from './route.js';

export const SigningKey = z.object({
  /** The SHA-256 of the public key in DER, as hex. */
  fingerprint: z.string(),
  algorithm: z.literal('Ed25519'),
  /** PEM. */
  publicKey: z.string(),
  createdAt: Timestamp,
  retiredAt: z.nullable(Timestamp),
});
/** @typedef {z.infer<typeof SigningKey>} SigningKey */

export const listSigningKeys = route({
  method: 'GET',
  path: '/signing-keys',
  access: 'public',
  summary: 'Every key that this server has signed evidence with, the one in use first',
  reply: listOf(SigningKey),
});

export const rotateSigningKey = route({
  method: 'POST',
  path: '/operator/signing-keys',
  access: 'operator',
  summary: 'Sign with a new key from now on. The old one stays listed, and its private half is erased.',
  reply: SigningKey,
  status: 201,
});
