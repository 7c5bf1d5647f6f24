/** What tests outside the server use: the server as a child process, and scenes made through its API. */
export { makePdf } from './pdf.js';
export { spawnServer } from './spawn.js';
export { until } from './wait.js';
export { createWorld, uniqueEmail } from './world.js';
