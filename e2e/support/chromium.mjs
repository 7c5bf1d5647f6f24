import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const onPath = (process.env.PATH ?? '')
  .split(delimiter)
  .flatMap((folder) => NAMES.map((name) => join(folder, name)))
  .find(existsSync);

/** CHROMIUM_BIN, or else a Chromium on PATH, or else the one that `playwright install` fetched. */
export const launchOptions = {
  executablePath: process.env.CHROMIUM_BIN || onPath,
  args: ['--disable-quic', '--disable-background-networking', '--disable-component-update'],
};
