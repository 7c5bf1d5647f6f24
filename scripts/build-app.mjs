/** Builds the guest web app into dist/app: the Expo export, pdf.js, and a service worker that caches both. */
import { cpSync, renameSync, rmSync } from 'node:fs';
import { basename, join } from 'node:path';
import { generateSW } from 'workbox-build';
import { precompress } from './precompress.mjs';
import { ROOT, run } from './steps.mjs';

const OUTPUT = join(ROOT, 'dist/app');
// A running server keeps serving the last build until this one is whole.
const DRAFT = join(ROOT, 'dist/app-draft');
const PDFJS_PARTS = [
  'LICENSE',
  'legacy/build/pdf.min.mjs',
  'legacy/build/pdf.worker.min.mjs',
  'legacy/web/pdf_viewer.mjs',
  'legacy/web/pdf_viewer.css',
  'legacy/web/images',
  'cmaps',
  'iccs',
  'standard_fonts',
  'wasm',
];

run('npx', ['expo', 'export', '--platform', 'web', '--output-dir', 'dist/app-draft'], {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
});

for (const part of PDFJS_PARTS) {
  cpSync(join(ROOT, 'node_modules/pdfjs-dist', part), join(DRAFT, 'pdfjs', basename(part)), {
    recursive: true,
    // QuickJS is the engine that would run a PDF's scripts.
    filter: (path) => !/quickjs/i.test(basename(path)),
  });
}

const { count, size, warnings } = await generateSW({
  swDest: join(DRAFT, 'sw.js'),
  globDirectory: DRAFT,
  globPatterns: ['**/*'],
  // This replaces the default, which would leave out the fonts under assets/node_modules.
  globIgnores: [
    'metadata.json',
    '**/LICENSE*',
    '**/*_nowasm_fallback.js',
    'pdfjs/images/!(annotation-*|loading*)',
  ],
  maximumFileSizeToCacheInBytes: 16 * 1024 * 1024,
  navigateFallback: 'index.html',
  cleanupOutdatedCaches: true,
  clientsClaim: true,
  skipWaiting: true,
  inlineWorkboxRuntime: true,
  sourcemap: false,
  mode: 'production',
});
if (warnings.length > 0) throw new Error(warnings.join('\n'));

await precompress(DRAFT);

rmSync(OUTPUT, { recursive: true, force: true });
renameSync(DRAFT, OUTPUT);
console.log(
  `The web app keeps ${count} files (${(size / 1024 / 1024).toFixed(1)} MB) for use with no network.`,
);
