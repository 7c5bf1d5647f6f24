/** Starts the keyboard at the top of the page, for when the control that had the focus is gone. */
export const focusPage = () => document.querySelector('main')?.focus({ preventScroll: true });
