import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { describeError, reportableError, reporterFor } from '../src/error-report.js';

for (const [engine, line, method, file] of [
  ['Node', '    at async send (file:///home/sam/server/mail/send.js:10:20)', 'send', 'mail/send.js'],
  ['Windows', '    at new Queue (C:\\Users\\sam\\jobs\\queue.js:10:20)', 'Queue', 'jobs/queue.js'],
  ['Chromium', '    at https://docs.example.com/index.js?token=1:10:20', 'anonymous', 'index.js'],
  ['Hermes', '    at send (address at index.android.bundle:10:20)', 'send', 'index.android.bundle'],
  ['Safari', 'send@https://docs.example.com/app/web/index-1a.js:10:20', 'send', 'web/index-1a.js'],
]) {
  test(`a frame from ${engine} keeps its script and position, and not its address`, () => {
    const { frames } = describeError({ name: 'Error', message: 'failed', stack: `Error: failed\n${line}` });
    assert.deepEqual(frames, [{ method, file, lineNumber: 10, columnNumber: 20 }]);
  });
}

test("a report does not depend on the error's message", () => {
  const message = fc.array(fc.oneof(fc.string(), fc.constant('    at secret (secret.js:1:1)')));
  fc.assert(
    fc.property(message, (lines) => {
      const text = lines.join('\n');
      const stack = `TypeError: ${text}\n    at send (send.js:1:2)`;
      const report = reportableError({ name: 'TypeError', code: 'not_found', message: text, stack });
      assert.equal(report.stack, 'TypeError: not_found\n    at send (send.js:1:2)');
    }),
    { seed: 1 },
  );
});

test('anything can be thrown, and a reportable copy describes the same error', () => {
  fc.assert(
    fc.property(fc.oneof(fc.anything(), fc.string().map(Error)), (thrown) => {
      assert.deepEqual(describeError(reportableError(thrown)), describeError(thrown));
    }),
    { seed: 1 },
  );
});

test('without a client, reporting does nothing', () => {
  assert.equal(reporterFor(undefined).report(new Error('failed')), undefined);
});
