import { resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import * as z from 'zod/mini';
import { OperatorError } from './operator-error.js';

/** @param {RegExp} protocol @param {string} example */
const address = (protocol, example) => z.optional(z.url({ protocol, error: `must look like ${example}` }));

const Settings = z.object({
  PORT: z._default(
    z.coerce.number({ error: 'must be a port number' }).check(z.refine(isPort, 'must be a port number')),
    8080,
  ),
  HOST: z._default(z.string(), '127.0.0.1'),
  PUBLIC_URL: address(/^https?$/, 'https://documents.example.com'),
  DATA_DIR: z._default(z.string(), './data'),
  DATABASE_URL: z.optional(z.string().check(z.regex(/^postgres(ql)?:\/\//, 'must start with postgres://'))),
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@mail.example.com'),
  MAIL_FROM: z.optional(z.string()),
  OPERATOR_TOKEN: z.optional(z.string()),
  FCM_CREDENTIALS: z.optional(z.string()),
  FCM_URL: address(/^https?$/, 'https://fcm.googleapis.com'),
  BUGSNAG_API_KEY: z.optional(z.string().check(z.regex(/^[0-9a-f]{32}$/i, 'must be 32 hex digits'))),
  BUGSNAG_ENDPOINT: address(/^https?$/, 'https://notify.bugsnag.com'),
  LOG_LEVEL: z.optional(z.enum(['silent', 'error', 'warn', 'info'], 'must be silent, error, warn or info')),
  WEB_DIR: z._default(z.string(), fileURLToPath(new URL('../../dist', import.meta.url))),
});

/** @param {number} port */
function isPort(port) {
  return Number.isInteger(port) && port >= 0 && port <= 65535;
}

/** @param {string} host */
const isLoopback = (host) => /^(localhost|127(\.\d+){3}|\[?::1]?)$/.test(host);

/** The address at which this machine reaches the server. @param {string} host @param {number} port */
export function localUrl(host, port) {
  const reachable = { '0.0.0.0': '127.0.0.1', '::': '::1' }[host] ?? host;
  return `http://${reachable.includes(':') ? `[${reachable}]` : reachable}:${port}`;
}

/**
 * @param {Record<string, string | undefined>} env
 * @param {{ demo?: boolean }} [options] The demo has its own data folder and ignores whatever would
 *   let it touch real data, real mail or the network.
 */
export function readConfig(env, { demo = false } = {}) {
  const given = Object.entries(env).filter(
    ([name, value]) => value && (!demo || ['PORT', 'DATA_DIR', 'LOG_LEVEL', 'WEB_DIR'].includes(name)),
  );
  const parsed = Settings.safeParse(Object.fromEntries(given));
  if (!parsed.success) {
    throw new OperatorError(
      parsed.error.issues.map(({ path, message }) => `${path.join()} ${message}.`).join('\n'),
    );
  }
  const settings = parsed.data;
  return {
    demo,
    port: settings.PORT,
    host: settings.HOST,
    publicUrl: new URL(settings.PUBLIC_URL ?? localUrl(settings.HOST, settings.PORT)).origin,
    dataDir: resolve(settings.DATA_DIR) + (demo ? '-demo' : ''),
    databaseUrl: settings.DATABASE_URL,
    smtpUrl: settings.SMTP_URL,
    mailFrom: settings.MAIL_FROM,
    operatorToken: settings.OPERATOR_TOKEN,
    fcmCredentials: settings.FCM_CREDENTIALS,
    fcmUrl: settings.FCM_URL,
    bugsnag: settings.BUGSNAG_API_KEY
      ? {
          apiKey: settings.BUGSNAG_API_KEY,
          endpoint: settings.BUGSNAG_ENDPOINT ?? 'https://notify.bugsnag.com',
        }
      : undefined,
    // In a terminal, a line for each request would bury the printed sign-in links.
    logLevel: settings.LOG_LEVEL ?? (process.stdout.isTTY ? 'warn' : 'info'),
    webDir: resolve(settings.WEB_DIR),
  };
}

/** @typedef {ReturnType<typeof readConfig>} Config */

/** Refuses settings that would be unsafe to serve with. @param {Config} config */
export function assertSafeToServe({ smtpUrl, host, publicUrl }) {
  if (!smtpUrl && !(isLoopback(host) && isLoopback(new URL(publicUrl).hostname))) {
    throw new OperatorError(
      'SMTP_URL must be set when HOST or PUBLIC_URL is not loopback: without it, sign-in links are printed instead of mailed.',
    );
  }
}
