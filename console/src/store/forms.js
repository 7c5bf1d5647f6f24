import { useForm } from '@mantine/form';
import { safeParse, ZodMiniObject } from 'zod/mini';
import { ApiError, encodeFields } from './api.js';
import { sentence } from './format.js';
import { useAction } from './queries.js';

/**
 * @import { Route } from '@shared-compliance/contract/route'
 * @import { ZodMiniType } from 'zod/mini'
 * @import { Request } from './api.js'
 * @import { ActionOptions } from './queries.js'
 */

/**
 * An input left empty means null where the schema takes that, and otherwise no value.
 * @param {ZodMiniType | undefined} schema
 * @param {Record<string, unknown>} values
 * @param {unknown[]} [blanks] What an empty input may stand for, best first.
 */
export function withoutBlanks(schema, values, blanks = ['', null, undefined]) {
  const shape = schema instanceof ZodMiniObject ? schema.shape : {};
  return Object.fromEntries(
    Object.entries(values).map(([name, value]) => {
      if (typeof value !== 'string' || value.trim() || !shape[name]) return [name, value];
      const accepted = blanks.filter((blank) => safeParse(shape[name], blank).success);
      return [name, accepted.length > 0 ? accepted[0] : value];
    }),
  );
}

/**
 * The first problem of each input, by dotted path.
 * @param {ZodMiniType | undefined} schema
 * @param {unknown} input
 * @returns {Record<string, string>}
 */
export const problemsOf = (schema, input) =>
  Object.fromEntries(
    (schema?.safeParse(input).error?.issues ?? [])
      .map((issue) => [issue.path.join('.'), sentence(issue.message)])
      .reverse(),
  );

/** The server starts a message with the field's name, which its label already shows. @param {ApiError} error */
const besideField = ({ field, message }) =>
  message.toLowerCase().startsWith(`${field} `.toLowerCase())
    ? sentence(message.slice(`${field} `.length))
    : message;

/**
 * A form that makes one call, checked by that call's schema. A failed save keeps what was typed, and an
 * error that names a field appears beside it. Pass the result to `Form` or `FormDialog`, and spread
 * `field('name')` on each input. For an upload, keep the `File` in the value named `file`.
 *
 * @template {Route} R
 * @template {Record<string, unknown>} Values
 * @param {R} route
 * @param {Omit<ActionOptions<R>, 'inline'> & {
 *   initialValues: Values,
 *   params?: Record<string, string>,
 *   changesOnly?: boolean,
 *   toInput?: (values: Values) => Record<string, unknown>,
 *   check?: (values: Values) => Record<string, string | null | undefined>,
 * }} options `toInput` turns the values into the call's fields; `check` adds problems of the form's own.
 *   `changesOnly` leaves out untouched inputs, which would undo what a colleague has saved meanwhile.
 */
export function useRouteForm(route, { initialValues, params, changesOnly, toInput, check, done, onDone }) {
  const schema = route.body ?? route.form;
  // A PATCH takes a missing field for "unchanged", which is not what emptying an input means.
  const blanks = route.method === 'PATCH' ? ['', null] : undefined;
  /** @param {Values} values */
  const inputOf = (values) => withoutBlanks(schema, toInput?.(values) ?? values, blanks);

  const form = useForm({
    initialValues,
    validate(/** @type {Values} */ values) {
      const input = inputOf(values);
      const own = Object.entries(check?.(values) ?? {}).filter(([, problem]) => problem);
      return { ...problemsOf(schema, route.form ? encodeFields(input) : input), ...Object.fromEntries(own) };
    },
  });
  const action = useAction(route, {
    done,
    inline: true,
    onDone(reply) {
      form.resetDirty();
      onDone?.(reply);
    },
  });

  /** @param {string} path */
  const isShown = (path) => path.split('.')[0] in initialValues;
  /** @type {(error: unknown) => error is ApiError & { field: string }} */
  const namesField = (error) => error instanceof ApiError && isShown(error.field ?? '');
  /** @param {string} path */
  const focus = (path) => form.getInputNode(path)?.focus();

  /** @param {Values} values */
  function save(values) {
    if (action.isPending) return;
    const sent = Object.entries(inputOf(values)).filter(([name]) => !changesOnly || form.isDirty(name));
    const { file, ...fields } = Object.fromEntries(sent);
    const request = route.form ? { params, form: fields, file } : { params, body: fields };
    action.mutate(/** @type {Request<R>} */ (request), {
      onError(error) {
        if (!namesField(error)) return;
        form.setFieldError(error.field, besideField(error));
        focus(error.field);
      },
    });
  }

  const unplaced = Object.entries(form.errors).find(([path]) => !isShown(path));
  return {
    form,
    field: form.getInputProps,
    submit: form.onSubmit(save, (errors) =>
      focus(Object.keys(initialValues).find((name) => name in errors) ?? Object.keys(errors)[0]),
    ),
    saving: action.isPending,
    dirty: form.isDirty(),
    /** What went wrong, when it belongs to no input. */
    failure: unplaced ? unplaced.join(': ') : namesField(action.error) ? undefined : action.error?.message,
  };
}
