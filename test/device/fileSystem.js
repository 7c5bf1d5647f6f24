/** The part of expo-file-system that the app uses, over a real folder and real HTTP. */
import * as fs from 'node:fs';
import { get } from 'node:http';
import { basename, dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { device, pathAt } from './device';

class Entry {
  constructor(first, ...names) {
    this.path = join(pathAt(first.uri ?? first), ...names);
  }
  get uri() {
    return `file://${this.path.split('/').map(encodeURIComponent).join('/')}`;
  }
  get name() {
    return basename(this.path);
  }
  get exists() {
    return fs.existsSync(this.path);
  }
  get parentDirectory() {
    return new Directory('file:///', dirname(this.path));
  }
  delete() {
    device.check('delete');
    fs.rmSync(this.path, { recursive: true });
  }
}

export class Directory extends Entry {
  create({ intermediates, idempotent } = {}) {
    if (this.exists && !idempotent) throw new Error('Destination already exists');
    if (!this.exists) fs.mkdirSync(this.path, { recursive: Boolean(intermediates) });
  }
}

export class File extends Entry {
  async copy(destination) {
    device.check('copy');
    fs.copyFileSync(this.path, destination.path, fs.constants.COPYFILE_EXCL);
  }

  async move(destination, { overwrite } = {}) {
    if (destination.exists && !overwrite) throw new Error('Destination already exists');
    fs.renameSync(this.path, destination.path);
    this.path = destination.path;
  }

  /** As on Android, a download that fails leaves what it had received. */
  static async downloadFileAsync(url, destination, { headers, signal, onProgress }) {
    const response = await new Promise((resolve, reject) =>
      get(url, { headers, signal }, resolve).on('error', reject),
    );
    if (response.statusCode >= 300) {
      response.resume();
      throw new Error(`Unable to download a file: response has status: ${response.statusCode}`);
    }
    let bytesWritten = 0;
    const output = fs.createWriteStream('', { fd: fs.openSync(destination.path, 'w') });
    response.on('data', (bytes) => onProgress?.({ bytesWritten: (bytesWritten += bytes.length) }));
    await pipeline(response, output);
    return destination;
  }
}

export const Paths = {
  get document() {
    return new Directory('file:///', device.root, 'document');
  },
  get cache() {
    return new Directory('file:///', device.root, 'cache');
  },
  get availableDiskSpace() {
    return device.failing.has('copy') ? 0 : 2 ** 33;
  },
};
