// Renders the icons from the two SVG marks: node assets/render.mjs PATH_TO_CHROMIUM
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { chromium } from '@playwright/test';

const SPINE = '#3A1B4A';

// `share` is the mark's part of the width. Android may crop adaptive icons and splashes to a circle.
const ICONS = {
  icon: { px: 1024, share: 0.64, ground: SPINE },
  favicon: { px: 96, share: 0.78, ground: SPINE, radius: '20%' },
  splash: { px: 1024, share: 0.66 },
  'adaptive-icon': { px: 1024, share: 0.45 },
  'adaptive-icon-monochrome': { px: 1024, share: 0.45, mark: 'mark-monochrome' },
  'notification-icon': { px: 96, share: 0.92, mark: 'mark-monochrome' },
};

const here = (name) => fileURLToPath(new URL(name, import.meta.url));
const browser = await chromium.launch({ executablePath: process.argv[2] });
const page = await browser.newPage();
for (const [name, { px, share, ground = 'none', radius = 0, mark = 'mark' }] of Object.entries(ICONS)) {
  await page.setViewportSize({ width: px, height: px });
  await page.setContent(`<style>
    body { margin: 0 }
    div { display: grid; place-items: center; height: 100vh; background: ${ground}; border-radius: ${radius} }
    svg { width: ${share * 100}% }
  </style><div>${readFileSync(here(`${mark}.svg`), 'utf8')}</div>`);
  await page.screenshot({ path: here(`${name}.png`), omitBackground: true });
}
await browser.close();
