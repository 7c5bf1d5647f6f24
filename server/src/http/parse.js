import { Refusal } from '@shared-compliance/contract/errors';

/** @import * as z from 'zod/mini' */

/** Words for the schemas that give none of their own. @type {z.core.$ZodErrorMap} */
function explain(issue) {
  if (issue.code === 'invalid_type') return `must be of type ${issue.expected}`;
  if (issue.code === 'invalid_value') return `must be one of ${issue.values.join(', ')}`;
  if (issue.code === 'too_big') return `is over the limit of ${issue.maximum}`;
  if (issue.code === 'too_small') return `is under the minimum of ${issue.minimum}`;
  return 'is not valid';
}

/**
 * Parses input, or refuses it with the name of the first field at fault.
 * @template {z.ZodMiniType} S
 * @param {S} schema
 * @param {unknown} input
 * @param {string} whole What to call the input itself.
 * @returns {z.output<S>}
 */
export function parseInput(schema, input, whole) {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  // Passing options slows every parse, so only a failed one is repeated with them.
  const [issue] = (schema.safeParse(input, { error: explain, reportInput: true }).error ?? result.error)
    .issues;
  const field = issue.path.join('.') || whole;
  const missing = issue.code !== 'custom' && issue.input === undefined;
  throw new Refusal('invalid_request', `${field} ${missing ? 'is required' : issue.message}`, field);
}
