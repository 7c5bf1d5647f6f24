import assert from 'node:assert/strict';
import { statSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { BUGSNAG_KEY, expo, read, ROOT, temporaryFolder } from './project.js';

const MAX_BYTES = 6_000_000;
// With a key, Bugsnag is in the bundle too.
const SETTINGS = {
  EXPO_PUBLIC_API_URL: 'https://docs.example.com',
  EXPO_PUBLIC_BUGSNAG_API_KEY: BUGSNAG_KEY,
};
// Hermes ships no compiler for Linux on Arm, where the export can show only that every import resolves.
const hasCompiler = !(process.platform === 'linux' && process.arch === 'arm64');

for (const platform of ['ios', 'android']) {
  test(`the ${platform} bundle exports, and its Hermes bytecode is at most 6.0 MB`, async (t) => {
    const folder = temporaryFolder();
    const output = join(folder, 'export');
    const options = ['--platform', platform, '--output-dir', output, '--max-workers', '2'];
    // Metro keeps its cache in TMPDIR, and would otherwise reuse files built with other settings.
    await expo(['export', ...options, ...(hasCompiler ? [] : ['--no-bytecode'])], ROOT, {
      ...SETTINGS,
      TMPDIR: folder,
    });
    if (!hasCompiler) return t.skip('no Hermes compiler for this processor, so the size was not checked');

    const { bundle } = JSON.parse(read(output, 'metadata.json')).fileMetadata[platform];
    assert.match(bundle, /\.hbc$/);
    const { size } = statSync(join(output, bundle));
    t.diagnostic(`${platform}: ${size} bytes`);
    assert.ok(size <= MAX_BYTES, `${size} bytes is over ${MAX_BYTES}`);
  });
}
