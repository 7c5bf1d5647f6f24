/** Builds the guest web app and the console into dist/, each only when its sources have changed. */
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { precompress } from './precompress.mjs';
import { install, ROOT, run } from './steps.mjs';

const SHARED = ['package-lock.json', 'contract/src'];
const BUILDS = [
  {
    name: 'app',
    label: 'guest web app',
    sources: [
      'index.js',
      'app.config.js',
      'babel.config.js',
      'metro.config.js',
      'src',
      'locales',
      'assets',
      'public',
      'scripts',
    ],
    build: () => run(process.execPath, ['scripts/build-app.mjs']),
  },
  {
    name: 'console',
    label: 'supplier console',
    sources: ['console/index.html', 'console/vite.config.js', 'console/src', 'console/public'],
    async build() {
      run('npm', ['run', '--silent', 'build', '-w', 'console']);
      await precompress(join(ROOT, 'dist/console'));
    },
  },
];

/** @type {(path: string) => string[]} */
const filesAt = (path) =>
  statSync(path).isDirectory() ? readdirSync(path).flatMap((name) => filesAt(join(path, name))) : [path];

/** @param {string[]} sources */
function fingerprint(sources) {
  const hash = createHash('sha256');
  const paths = sources.map((source) => join(ROOT, source)).filter(existsSync);
  for (const file of paths.flatMap(filesAt)) hash.update(file.slice(ROOT.length)).update(readFileSync(file));
  return hash.digest('hex');
}

await install();
for (const { name, label, sources, build } of BUILDS) {
  const stamp = join(ROOT, 'dist', `${name}.sources`);
  const wanted = fingerprint([...SHARED, ...sources]);
  if (existsSync(stamp) && existsSync(join(ROOT, 'dist', name)) && readFileSync(stamp, 'utf8') === wanted)
    continue;
  console.log(`Building the ${label}…`);
  rmSync(stamp, { force: true });
  await build();
  writeFileSync(stamp, wanted);
}
