/** Fits the libraries to the content security policy. It must load before any schema is built. */
import { setNonce } from 'get-nonce';
import { config } from 'zod/mini';

/** Style elements are refused without it. */
export const styleNonce =
  /** @type {HTMLMetaElement | null} */ (document.querySelector('meta[property="csp-nonce"]'))?.nonce ?? '';

// The scroll lock behind dialogs adds a style element of its own.
setNonce(styleNonce);
// Zod would otherwise probe for eval, which the browser reports as a violation.
config({ jitless: true });
