/** 1 fits the page's width. */
const STEPS = [0.5, 0.75, 1, 1.25, 1.5, 2, 3, 4];
const SLACK = 0.02;

export const MIN_ZOOM = STEPS[0];
export const MAX_ZOOM = STEPS[STEPS.length - 1];

/** @param {number} zoom @returns {number | undefined} */
export const stepAbove = (zoom) => STEPS.find((step) => step > zoom + SLACK);

/** @param {number} zoom @returns {number | undefined} */
export const stepBelow = (zoom) => STEPS.filter((step) => step < zoom - SLACK).pop();
