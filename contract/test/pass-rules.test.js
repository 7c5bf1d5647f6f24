import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { armingRefusal, isPassLive, movePass, passAt } from '../src/pass-rules.js';
import { PASS_CODE_ALPHABET } from '../src/passes.js';

const RUNS = { seed: 20270105, numRuns: 2000 };
const HOUR = 3_600_000;
const START = Date.parse('2027-06-01T08:00:00Z');
const after = (hours) => new Date(START + hours * HOUR).toISOString();
const armed = {
  state: 'armed',
  armedAt: after(0),
  expiresAt: after(12),
  arrivedAt: null,
  arrivalMethod: null,
  endedAt: null,
  endReason: null,
};

/** Each step waits, then makes a move that a phone with any clock might report. */
const anySteps = fc.array(
  fc.record({
    waitMs: fc.integer({ min: 0, max: 6 * HOUR }),
    move: fc.record(
      {
        state: fc.constantFrom('off', 'armed', 'arrived', 'arrived', 'ended'),
        arrivalMethod: fc.constantFrom('geofence', 'beacon', null),
        at: fc.oneof(fc.integer({ min: -24, max: 36 }), fc.integer({ min: -1e5, max: 1e5 })).map(after),
      },
      { requiredKeys: ['state'] },
    ),
  }),
  { maxLength: 8 },
);

const always = (check) =>
  fc.assert(
    fc.property(anySteps, (steps) => {
      let [before, now] = [armed, START];
      for (const { waitMs, move } of steps) {
        now += waitMs;
        const { pass, refusal } = movePass(before, move, now);
        check({ before, pass, refusal, move, now });
        before = pass;
      }
    }),
    RUNS,
  );

test('a pass only moves forwards, and neither its arrival nor its end is ever rewritten', () => {
  const ORDER = ['armed', 'arrived', 'ended'];
  always(({ before, pass }) => {
    assert.ok(ORDER.indexOf(pass.state) >= ORDER.indexOf(before.state));
    if (before.arrivedAt)
      assert.deepEqual([pass.arrivedAt, pass.arrivalMethod], [before.arrivedAt, before.arrivalMethod]);
    if (before.endedAt) assert.deepEqual([pass.endedAt, pass.endReason], [before.endedAt, before.endReason]);
  });
});

test("whatever the phone's clock says, a pass's times are in order, within its day and not in the future", () => {
  always(({ pass, now }) => {
    const times = [pass.armedAt, pass.arrivedAt, pass.endedAt].filter(Boolean);
    assert.deepEqual(times, [...times].sort());
    assert.ok(Date.parse(times.at(-1)) <= Math.min(now, Date.parse(pass.expiresAt)));
    assert.equal(pass.state === 'ended', pass.endedAt !== null);
    if (now >= Date.parse(pass.expiresAt)) assert.equal(isPassLive(pass, now), false);
  });
});

test('a repeated move changes nothing, and nor does a refused one', () => {
  always(({ before, pass, refusal, move, now }) => {
    assert.deepEqual(movePass(pass, move, now).pass, pass);
    if (refusal) assert.deepEqual(pass, passAt(before, now));
  });
});

test('an illegal move is refused with its cause', () => {
  const now = START + HOUR;
  const arrived = movePass(armed, { state: 'arrived' }, now).pass;
  const ended = movePass(armed, { state: 'ended' }, now).pass;
  assert.equal(movePass(armed, { state: 'off' }, now).refusal, 'backwards');
  assert.equal(movePass(arrived, { state: 'armed' }, now).refusal, 'backwards');
  assert.equal(movePass(ended, { state: 'armed' }, now).refusal, 'ended');
  assert.equal(movePass(ended, { state: 'arrived' }, now).refusal, 'ended');
});

test('an arrival made offline is recorded the next day at the time it happened, and revives nothing', () => {
  const report = (at) =>
    movePass(armed, { state: 'arrived', arrivalMethod: 'beacon', at }, START + 30 * HOUR);
  const { state, arrivedAt, arrivalMethod, endReason } = report(after(1)).pass;
  assert.deepEqual([state, arrivedAt, arrivalMethod, endReason], ['ended', after(1), 'beacon', 'day_over']);
  assert.equal(report(after(13)).refusal, 'ended');
});

test('site rules must be acknowledged before arming', () => {
  const visit = {
    visitDate: '2027-06-01',
    timeZone: 'UTC',
    status: 'scheduled',
    siteRules: 'No photographs',
  };
  assert.equal(armingRefusal({ ...visit, rulesAcknowledgedAt: null }, START), 'rules_unacknowledged');
  assert.equal(armingRefusal({ ...visit, rulesAcknowledgedAt: after(0) }, START), null);
});

test('no two characters of a pass code look alike', () => {
  for (const group of ['0OQD', '1IL', '2Z', '5S', '6G', '8B', 'UV']) {
    assert.ok([...group].filter((character) => PASS_CODE_ALPHABET.includes(character)).length <= 1, group);
  }
});
