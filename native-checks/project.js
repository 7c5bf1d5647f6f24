import { execFile } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));
export const BUGSNAG_KEY = '0123456789abcdef0123456789abcdef';
export const APP_ID = 'com.example.sharedcompliance';

/** Loads the app's own dependencies. */
export const requireFromApp = createRequire(join(ROOT, 'package.json'));
export const read = (...path) => readFileSync(join(...path), 'utf8');

const PREBUILD_INPUTS = [
  'app.config.js',
  'firebase.json',
  'package.json',
  'react-native.config.js',
  'assets',
  'modules',
  'plugins',
  'targets',
];

export function temporaryFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'native-checks-'));
  process.on('exit', () => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** Runs a package's command offline, with `settings` in place of whatever the developer has set. */
export async function run(script, args, cwd, settings = {}) {
  const { PATH, HOME, TMPDIR, SystemRoot } = process.env;
  const offline = { CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1' };
  const { stdout } = await promisify(execFile)(process.execPath, [requireFromApp.resolve(script), ...args], {
    cwd,
    env: { PATH, HOME, TMPDIR, SystemRoot, ...offline, ...settings },
    maxBuffer: 64 * 1024 * 1024,
  });
  return stdout;
}

export const expo = (args, cwd, settings) => run('expo/bin/cli', args, cwd, settings);

export function copyProject({ firebase = false } = {}) {
  const folder = temporaryFolder();
  for (const name of PREBUILD_INPUTS) cpSync(join(ROOT, name), join(folder, name), { recursive: true });
  symlinkSync(join(ROOT, 'node_modules'), join(folder, 'node_modules'), 'junction');
  if (firebase) {
    const plist = requireFromApp('@expo/plist').default.build({ BUNDLE_ID: APP_ID });
    writeFileSync(join(folder, 'GoogleService-Info.plist'), plist);
    writeFileSync(join(folder, 'google-services.json'), '{}');
  }
  return folder;
}
