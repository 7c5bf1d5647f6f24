/** @type {import('../../context.js').Feature} */
export default {};
