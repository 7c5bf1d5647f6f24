import assert from 'node:assert/strict';
import { test } from 'node:test';
import { requireFromApp } from './project.js';

/** An installed app may go unrefreshed for a long time, and visits are planned ahead. */
const YEARS_AHEAD = 3;

test(`the app's time-zone rules reach ${YEARS_AHEAD} years ahead`, () => {
  const { resolveRequest } = requireFromApp('./metro.config.js').resolver;
  const context = { resolveRequest: (_, name) => ({ filePath: requireFromApp.resolve(name) }) };
  const moment = requireFromApp(resolveRequest(context, 'moment-timezone', 'ios').filePath);

  const year = new Date().getUTCFullYear() + YEARS_AHEAD;
  const offsetIn = (month) => moment.tz(`${year}-${month}-15`, 'Europe/Berlin').utcOffset();
  assert.deepEqual(
    [offsetIn('01'), offsetIn('07')],
    [60, 120],
    `The bundled rules have no summer time for ${year}. Update moment-timezone.`,
  );
});
