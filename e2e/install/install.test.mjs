/** Installs the product outside the checkout in each way that docs/install.md offers, and uses it. */
import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { describe, test } from 'node:test';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { list } from 'tar';
import { ROOT } from '../../scripts/steps.mjs';
import { createWorld, makePdf, spawnServer } from '../../server/test/support/index.js';
import { tempFolder } from '../../server/test/support/settings.js';

const readJson = (...path) => JSON.parse(readFileSync(join(...path), 'utf8'));
const { name, version } = readJson(ROOT, 'package.json');

const run = async (command, args, options) =>
  (await promisify(execFile)(command, args, { maxBuffer: 64 * 1024 * 1024, ...options })).stdout;
const npm = (cwd, ...args) => run('npm', ['--loglevel=error', '--no-audit', '--no-fund', ...args], { cwd });

/** Each way of installing resolves to the path of the installed command. */
async function installLocally(source) {
  const project = tempFolder();
  writeFileSync(join(project, 'package.json'), '{}');
  await npm(project, 'install', '--prefer-offline', source);
  return join(project, 'node_modules/.bin/shared-compliance');
}

async function installGlobally(prefix, ...args) {
  await npm(tempFolder(), 'install', '-g', '--prefix', prefix, ...args);
  return join(prefix, 'bin/shared-compliance');
}

/** A repository of the checkout as it stands, with changes that are not yet committed. */
async function snapshotUrl() {
  const repository = tempFolder();
  const git = (...args) =>
    run(
      'git',
      ['--git-dir', repository, '-c', 'user.name=Test', '-c', 'user.email=test@example.com', ...args],
      {
        cwd: ROOT,
        env: { PATH: process.env.PATH },
      },
    );
  await git('init', '--bare');
  await git('--work-tree', ROOT, 'add', '--all');
  await git('--work-tree', ROOT, 'commit', '--quiet', '--message', 'Snapshot');
  return `git+${pathToFileURL(repository)}`;
}

async function assertServesPage(url) {
  const page = await fetch(url);
  assert.equal(page.status, 200, url);
  const scripts = [...(await page.text()).matchAll(/<script[^>]* src="([^"]+)"/g)].map(([, src]) => src);
  assert.ok(scripts.length > 0, `${url} names no script`);
  for (const src of scripts) await assertServesScript(new URL(src, url));
}

async function assertServesScript(url) {
  const script = await fetch(url);
  assert.equal(script.status, 200, String(url));
  assert.match(script.headers.get('content-type'), /javascript/);
  assert.notEqual(await script.text(), '');
}

/** Starts the command, publishes a PDF with it, reads that as the guest, and loads both sites. */
async function assertWorks(command) {
  const server = await spawnServer({ command, env: { DATABASE_URL: '' } });
  try {
    const cwd = tempFolder();
    const env = { PATH: process.env.PATH, ...server.env };
    const operator = async (...args) => JSON.parse(await run(command, args, { cwd, env }));
    const world = createWorld(server);
    const company = await world.createCompany();
    const guest = await world.addGuest(company);
    const pdf = await makePdf({ text: 'Installed' });
    writeFileSync(join(cwd, 'report.pdf'), pdf);

    const addressing = ['--company', company.id, '--to', guest.email];
    const { id } = await operator('publish', 'report.pdf', '--type', 'test_result', ...addressing);
    assert.deepEqual(await world.call('GET', `/documents/${id}/file`, { token: guest.token }), pdf);

    await assertServesPage(`${server.url}/app/`);
    await assertServesScript(`${server.url}/app/pdfjs/pdf.worker.min.mjs`);
    await assertServesPage(`${server.url}/console/`);
    assert.equal(await server.stop(), 0);
  } finally {
    await server.stop('SIGKILL');
  }
}

/** The names and versions of every package under a folder. */
const packagesUnder = (folder) =>
  readdirSync(folder, { recursive: true })
    .filter((path) => /node_modules\/(@[^/]+\/)?[^/]+\/package\.json$/.test(path))
    .map((path) => ({
      name: dirname(path).split('node_modules/').at(-1),
      version: readJson(folder, path).version,
    }));

describe('an install outside the checkout', { concurrency: 2 }, () => {
  test('from a git URL, globally, serves the API, the app and the console', async () => {
    await assertWorks(await installGlobally(tempFolder(), '--prefer-offline', await snapshotUrl()));
  });

  test('from a package', { concurrency: 1 }, async (t) => {
    const packages = tempFolder();
    const whole = join(packages, `${name}-${version}.tgz`);
    await npm(ROOT, 'pack', '--pack-destination', packages);

    await t.test('which holds no tests, data or secrets', () => {
      const paths = [];
      list({ file: whole, sync: true, onReadEntry: ({ path }) => paths.push(path) });
      const ours = paths.filter(
        (path) => !/^package\/(server\/)?node_modules\/(?!@shared-compliance)/.test(path),
      );
      assert.ok(ours.includes('package/dist/console/index.html'));
      const unwanted = (path) =>
        /\/(test|e2e|data|data-demo)\//.test(path) ||
        /\.test\.|^\.env|\.(pem|key|tgz)$|^google-?service/i.test(basename(path));
      assert.deepEqual(ours.filter(unwanted), []);
    });

    await t.test(
      'of the server alone, with no network, has locked versions and no React Native',
      async () => {
        await npm(ROOT, 'run', 'package:server', '--', '--from', whole, packages);
        const prefix = tempFolder();
        const serverOnly = join(packages, `${name}-server-${version}.tgz`);
        const command = await installGlobally(prefix, '--offline', '--cache', tempFolder(), serverOnly);

        // npm prunes what it takes for unused. A library that the lockfile nests under server/ causes that,
        // and declaring it in the root package.json moves it up.
        await npm(prefix, 'ls', '--all', '-g', '--prefix', prefix);

        const installed = packagesUnder(join(prefix, 'lib/node_modules', `${name}-server`));
        assert.ok(installed.some((found) => found.name === 'fastify'));
        assert.deepEqual(
          installed.filter((found) => /react-native|(^|[@/])expo($|[-/])/.test(found.name)),
          [],
        );
        const locked = Object.entries(readJson(ROOT, 'package-lock.json').packages).map(
          ([path, entry]) =>
            `${path.includes('node_modules/') ? path.split('node_modules/').at(-1) : entry.name}@${entry.version}`,
        );
        assert.deepEqual(
          installed.filter((found) => !locked.includes(`${found.name}@${found.version}`)),
          [],
        );
        await assertWorks(command);
      },
    );

    await t.test('of everything, in a project, serves the API, the app and the console', async () => {
      await assertWorks(await installLocally(whole));
    });
  });
});
