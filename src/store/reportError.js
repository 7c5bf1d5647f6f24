/**
 * @param {unknown} error
 * @returns {import('./types').Thunk}
 */
export const reportError =
  (error) =>
  (_dispatch, _getState, { errorReports }) =>
    errorReports.report(error);
