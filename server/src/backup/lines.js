import { createReadStream } from 'node:fs';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

/** @param {import('node:stream').Readable} input */
export const readLines = (input) => createInterface({ input, crlfDelay: Infinity });

/**
 * The files that a dump refers to.
 * @param {string} folder
 * @returns {AsyncGenerator<{ key: string, sha256: string, sizeBytes: number }>}
 */
export async function* filesOf(folder) {
  for await (const line of readLines(createReadStream(join(folder, 'document_versions.jsonl')))) {
    const row = JSON.parse(line);
    yield { key: row.file_key, sha256: row.sha256, sizeBytes: row.file_size_bytes };
  }
}
