/**
 * `npm run package:server [-- FOLDER]`: the package that `npm pack` makes, without the phone app's
 * libraries. What the server needs is bundled at the lockfile's versions, so it installs with no network.
 */
import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { install, ROOT, run } from './steps.mjs';

const { values, positionals } = parseArgs({
  allowPositionals: true,
  // A package that `npm pack` has already made from this checkout.
  options: { from: { type: 'string' } },
});
/** npm runs scripts in the root, whatever folder the paths were typed in. @param {string} path */
const typed = (path) => resolve(process.env.INIT_CWD ?? '.', path);

const { name, version, description, engines, bin, dependencies, bundleDependencies } = JSON.parse(
  readFileSync(join(ROOT, 'package.json'), 'utf8'),
);
const manifest = {
  name: `${name}-server`,
  version,
  description,
  private: true,
  engines,
  bin,
  dependencies: Object.fromEntries(
    Object.entries(dependencies).filter(([dependency]) => bundleDependencies.includes(dependency)),
  ),
  bundleDependencies,
};

const draft = mkdtempSync(join(tmpdir(), `${manifest.name}-`));
process.on('exit', () => rmSync(draft, { recursive: true, force: true }));

await install();
const tar = await import('tar');
if (!values.from) run('npm', ['pack', '--loglevel=error', '--pack-destination', draft]);
tar.extract({
  file: values.from ? typed(values.from) : join(draft, `${name}-${version}.tgz`),
  cwd: draft,
  sync: true,
  // npm packs the phone app's entry point because it is `main`. Node reads no types or source maps.
  filter: (path) => path !== 'package/index.js' && !/\/node_modules\/.*\.(d\.[cm]?ts|map)$/.test(path),
});
writeFileSync(join(draft, 'package/package.json'), `${JSON.stringify(manifest, null, 2)}\n`);

const folder = positionals[0] ? typed(positionals[0]) : ROOT;
const file = join(folder, `${manifest.name}-${version}.tgz`);
mkdirSync(folder, { recursive: true });
tar.create({ file, cwd: draft, gzip: true, portable: true, sync: true }, ['package']);
console.log(`Made ${file}\nInstall it with: npm install -g ${file}`);
