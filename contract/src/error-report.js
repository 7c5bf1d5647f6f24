/**
 * The allow-list for every error report, from the app, the console and the server: user id, error type or
 * code, stack frames and app version. Reports are rebuilt from these, so nothing else needs to be removed.
 */

const TYPE = /^[A-Z][A-Za-z]{1,47}$/;
/** Ours (`not_found`), Firebase's (`messaging/unknown`), Node's (`ECONNRESET`) and PostgreSQL's (`23505`). */
const CODE = /^(?:[a-z_/-]{1,48}|[A-Z_]{1,48}|[0-9A-Z]{5})$/;
const METHOD = /^[\w$.<>]{1,100}$/;
const SCRIPT = /^(?:[\w.-]+\/)?[\w.-]+\.(?:[cm]?jsx?|(?:js)?bundle)$/;
const V8_OR_HERMES_FRAME = /^\s+at (?:async |new )?(?:([^(]+) \()?(?:address at )?(.+):(\d+):(\d+)\)?$/;
const SAFARI_OR_FIREFOX_FRAME = /^([^@\s]*)@(\w+:\/\/.+):(\d+):(\d+)$/;
const MAX_FRAMES = 50;
const MAX_FRAME_LENGTH = 500;

/** @typedef {{ method: string, file: string, lineNumber: number, columnNumber: number }} Frame */

/**
 * @param {unknown} value
 * @param {RegExp} shape
 */
const ifShaped = (value, shape) => (typeof value === 'string' && shape.test(value) ? value : undefined);

/**
 * A frame's place is a URL or an absolute path, of which only the script and its folder are kept.
 *
 * @param {string} line
 * @returns {Frame[]}
 */
function readFrame(line) {
  if (line.length > MAX_FRAME_LENGTH) return [];
  const [, method, place, row, column] =
    V8_OR_HERMES_FRAME.exec(line) ?? SAFARI_OR_FIREFOX_FRAME.exec(line) ?? [];
  const path = place?.split(/[?#]/)[0].replace(/^\w+:\/\/[^/]*\//, '');
  const file = ifShaped(path?.split(/[/\\]/).slice(-2).join('/'), SCRIPT);
  if (!file) return [];
  return [
    {
      method: ifShaped(method, METHOD) ?? 'anonymous',
      file,
      lineNumber: Number(row),
      columnNumber: Number(column),
    },
  ];
}

/**
 * @param {unknown} thrown
 * @returns {{ type: string, code: string | undefined, frames: Frame[] }}
 */
export function describeError(thrown) {
  const { name, code, message, stack } = /** @type {Record<string, unknown>} */ (Object(thrown));
  const trace = typeof stack === 'string' ? stack : '';
  // A stack opens with the message, whose own lines can look like frames.
  const frames = typeof message === 'string' && message ? trace.replace(`: ${message}`, '') : trace;
  return {
    type: ifShaped(name, TYPE) ?? 'Error',
    code: ifShaped(code, CODE),
    frames: frames.split('\n').flatMap(readFrame).slice(0, MAX_FRAMES),
  };
}

/**
 * A copy of an error that is safe to hand to any reporter.
 *
 * @param {unknown} thrown
 * @returns {Error}
 */
export function reportableError(thrown) {
  const { type, code, frames } = describeError(thrown);
  const message = code ?? type;
  const lines = frames.map((f) => `    at ${f.method} (${f.file}:${f.lineNumber}:${f.columnNumber})`);
  return Object.assign(new Error(message), {
    name: type,
    code,
    stack: [`${type}: ${message}`, ...lines].join('\n'),
  });
}

/**
 * The part of a Bugsnag 8 event that is read here.
 *
 * @typedef {object} ReportEvent
 * @property {unknown} originalError
 * @property {{ type: string }[]} errors
 * @property {{ version?: string, releaseStage?: string }} app
 * @property {() => { id?: string }} getUser
 * @property {(id?: string) => void} setUser
 */

/**
 * Bugsnag's last `onError` callback.
 *
 * @param {ReportEvent} event
 */
function keepAllowed(event) {
  const { type, code, frames } = describeError(event.originalError);
  event.setUser(event.getUser().id);
  Object.assign(event, {
    errors: [
      { errorClass: type, errorMessage: code ?? type, type: event.errors[0].type, stacktrace: frames },
    ],
    app: { version: event.app.version, releaseStage: event.app.releaseStage },
    device: {},
    // Without an address in the event, Bugsnag records the one that the report came from.
    request: { clientIp: '[REDACTED]' },
    response: {},
    breadcrumbs: [],
    threads: [],
    context: undefined,
    // Bugsnag has no public way to list or clear all sections.
    _metadata: {},
  });
}

/**
 * @typedef {object} Reporter
 * @property {(thrown: unknown, userId?: string) => void} report
 * @property {(userId: string | null) => void} setUser For a process that serves one user.
 */

/**
 * @typedef {object} BugsnagClient
 * @property {(callback: (event: ReportEvent) => void) => void} addOnError
 * @property {(error: Error, onError: (event: ReportEvent) => void) => void} notify
 * @property {(id?: string) => void} setUser
 */

/**
 * @param {BugsnagClient | undefined} client Without one, nothing is reported.
 * @returns {Reporter}
 */
export function reporterFor(client) {
  client?.addOnError(keepAllowed);
  return {
    report: (thrown, userId) =>
      client?.notify(reportableError(thrown), (event) => {
        if (userId) event.setUser(userId);
      }),
    setUser: (userId) => client?.setUser(userId ?? undefined),
  };
}

/**
 * Options for `Bugsnag.createClient` in a browser or in Node.
 *
 * @param {{ apiKey: string, appVersion?: string, endpoint?: string }} settings `endpoint` is for a Bugsnag
 *   that is not the hosted one.
 */
export const bugsnagOptions = ({ apiKey, appVersion, endpoint }) => ({
  apiKey,
  appVersion,
  ...(endpoint ? { endpoints: { notify: endpoint, sessions: endpoint } } : {}),
  autoTrackSessions: false,
  enabledBreadcrumbTypes: [],
  maxBreadcrumbs: 0,
  generateAnonymousId: false,
  collectUserIp: false,
  trackInlineScripts: false,
  sendCode: false,
  logger: null,
});
