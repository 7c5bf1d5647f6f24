/** Regenerates docs/images from the demo, on a throwaway server. Run `npm run build` first. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { chromium } from '@playwright/test';
import { launchOptions } from '../e2e/support/chromium.mjs';
import { ROOT } from './steps.mjs';

/** @import { Browser, Locator, Page } from '@playwright/test' */

const IMAGES = join(ROOT, 'docs/images');
const PHONE = { width: 375, height: 720 };
const DESK = { width: 1200, height: 720 };
const SUPPLIER = 'Example Packaging';

/** @type {(page: Page, name: string | RegExp) => Locator} */
const button = (page, name) => page.getByRole('button', { name }).first();

/**
 * The demo prints the guest's sign-in link, and then the host's.
 * @param {import('node:stream').Readable} output
 */
async function signInLinks(output) {
  const links = [];
  for await (const line of createInterface(output)) {
    links.push(...(/\S+sign-in#token=\S+/.exec(line) ?? []));
    if (links.length === 2) return links;
  }
  throw new Error('The demo server stopped before it printed its sign-in links.');
}

/**
 * @param {Browser} browser
 * @param {string} link
 * @param {typeof PHONE} viewport
 */
async function signIn(browser, link, viewport) {
  const page = await browser.newPage({
    viewport,
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    reducedMotion: 'reduce',
    serviceWorkers: 'block',
  });
  await page.goto(link);
  await button(page, 'Continue').click();
  return page;
}

/**
 * @param {Page} page
 * @param {Locator} ready Shows once the page has its data.
 * @param {string} [name]
 */
async function capture(page, ready, name) {
  await ready.filter({ visible: true }).first().waitFor();
  await page.mouse.move(0, 0);
  // Parts of a page load and slide in by themselves. Two equal pictures mean that they have settled.
  for (let before = await page.screenshot(); ;) {
    await page.waitForTimeout(500);
    const now = await page.screenshot({ path: name && join(IMAGES, `${name}.png`) });
    if (now.equals(before)) return now;
    before = now;
  }
}

/** Three screens side by side. The guest's reads also give the console something to count. @param {Browser} browser @param {string} link */
async function pictureApp(browser, link) {
  const page = await signIn(browser, link, PHONE);
  await button(page, SUPPLIER).click();
  const rows = page.getByRole('button', { name: /From .* to / });
  for (const position of [3, 2]) {
    await rows.nth(position).click();
    await page.locator('canvas').first().waitFor();
    await button(page, 'Back').click();
  }
  const screens = [await capture(page, rows)];
  await rows.first().click();
  screens.push(await capture(page, page.locator('canvas')));
  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Visits' }).click();
  await button(page, /Today/).click();
  screens.push(await capture(page, button(page, 'Turn on visitor pass')));

  const sheet = await browser.newPage({
    viewport: { width: 3 * (PHONE.width + 26) - 24, height: PHONE.height + 2 },
  });
  const images = screens.map(
    (png) =>
      `<img src="data:image/png;base64,${png.toString('base64')}" style="border: 1px solid #767A8A; border-radius: 16px">`,
  );
  await sheet.setContent(`<body style="margin: 0; display: flex; gap: 24px">${images.join('')}</body>`);
  await sheet.screenshot({ path: join(IMAGES, 'app.png'), omitBackground: true });
}

/** @param {Browser} browser @param {string} link */
async function pictureConsole(browser, link) {
  const page = await signIn(browser, link, DESK);
  /** @param {string} name */
  const follow = (name) => page.getByRole('link', { name }).first().click();
  await capture(page, page.getByText('On file'), 'console-overview');

  await follow('Documents');
  await page.locator('tbody a').first().click();
  await capture(page, page.getByRole('table', { name: 'Recipients' }), 'console-document');
  const file = await page.getByRole('link', { name: 'Download' }).first().getAttribute('href');
  const buffer = await (await page.request.get(new URL(file ?? '', link).href)).body();

  await follow('Documents');
  await follow('Publish PDFs');
  await page.getByText('Drop PDFs here').waitFor();
  const names = ['Migration_test_lot_8103', 'Migration_test_lot_8104', 'Ink_analysis_lot_8104'];
  await page
    .locator('input[type=file]')
    .setInputFiles(names.map((name) => ({ name: `${name}.pdf`, mimeType: 'application/pdf', buffer })));
  await button(page, 'Edit all at once').click();
  const dialog = page.getByRole('dialog');
  await dialog.getByLabel('Type').selectOption('test_result');
  await dialog.getByRole('combobox', { name: 'Recipients' }).click();
  await page.getByRole('option', { name: 'Whole organisation' }).last().click();
  await button(page, 'Apply').click();
  await capture(page, button(page, 'Review'), 'console-publish');
}

const folder = mkdtempSync(join(tmpdir(), 'shared-compliance-'));
const server = spawn(process.execPath, [join(ROOT, 'server/bin/shared-compliance.js'), 'start', '--demo'], {
  env: { PORT: '0', DATA_DIR: join(folder, 'data') },
  stdio: ['ignore', 'pipe', 'inherit'],
});
const stopped = once(server, 'exit');
try {
  const [guestLink, hostLink] = await signInLinks(server.stdout);
  server.stdout.resume();
  const browser = await chromium.launch(launchOptions);
  await pictureApp(browser, guestLink)
    .then(() => pictureConsole(browser, hostLink))
    .finally(() => browser.close());
} finally {
  server.kill();
  await stopped;
  rmSync(folder, { recursive: true, force: true });
}
