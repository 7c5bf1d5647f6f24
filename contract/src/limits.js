/** Every stated limit. Past one, the server refuses at once and names it. */

const MB = 1024 * 1024;

export const PDF_MAX_BYTES = 100 * MB;
export const GUEST_LIST_MAX_BYTES = 10 * MB;
export const GUEST_LIST_MAX_ROWS = 50_000;
export const LOGO_MAX_BYTES = 2 * MB;
export const JSON_BODY_MAX_BYTES = MB;
export const RECIPIENTS_MAX = 10_000;

export const NAME_MAX_LENGTH = 120;
export const TITLE_MAX_LENGTH = 200;
export const REASON_MAX_LENGTH = 500;
export const MESSAGE_MAX_LENGTH = 2000;

export const PAGE_DEFAULT_ITEMS = 200;
export const PAGE_MAX_ITEMS = 1000;

export const SIGN_IN_VALID_MINUTES = 10;
export const SIGN_IN_CODE_DIGITS = 8;
export const SIGN_IN_CODE_ATTEMPTS = 5;
export const SIGN_IN_CODE_FAILURES_PER_DAY = 10;
export const SIGN_IN_MAILS_PER_WINDOW = 5;
export const SIGN_IN_MAIL_WINDOW_MINUTES = 15;
export const SESSION_IDLE_DAYS = 90;

export const REQUEST_TIMEOUT_MS = 10_000;
export const ACK_TIMEOUT_MS = 30_000;
