import helmet from 'helmet';

/** Helmet's headers never vary, so they are worked out once and not on every request. */
function securityHeaders() {
  /** @type {Record<string, string>} */
  const headers = {};
  const recorder = {
    setHeader: (/** @type {string} */ name, /** @type {string} */ value) =>
      (headers[name.toLowerCase()] = value),
    removeHeader() {},
  };
  const directives = { defaultSrc: ["'none'"], frameAncestors: ["'self'"] };
  const middleware = helmet({ contentSecurityPolicy: { useDefaults: false, directives } });
  middleware(/** @type {never} */ ({}), /** @type {never} */ (recorder), () => {});
  return headers;
}

/** On every reply, unless its route sets its own. A browser's cache must not keep a withdrawn document. */
export const DEFAULT_HEADERS = { ...securityHeaders(), 'cache-control': 'no-store' };
