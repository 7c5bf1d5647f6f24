/** @type {import('../navigation/feature').Feature} */
export const account = {};
