import { Refusal } from '@shared-compliance/contract/errors';
import { Piscina } from 'piscina';

const TIME_LIMIT_SECONDS = 30;

const CAUSES = {
  not_a_pdf: 'This file is not a PDF.',
  pdf_truncated: 'This PDF is cut short. Export or copy it again.',
  pdf_password: 'This PDF needs a password to open. Save a copy without one.',
  pdf_unreadable: 'This PDF is damaged and cannot be opened. Export it again.',
};

/** @typedef {{ pageCount: number } | { fault: keyof typeof CAUSES }} Verdict */

/**
 * Opens uploads in a worker thread, so that a slow or hostile file cannot stall requests. One thread is
 * enough, since a file takes milliseconds, and each copy of PDFium costs over 100 MB.
 */
export function createPdfInspector() {
  const pool = new Piscina({
    filename: new URL('./pdf-worker.js', import.meta.url).href,
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: 60_000,
  });
  /** Files take turns here, so that none is timed while it waits for another. @type {Promise<unknown>} */
  let turn = Promise.resolve();

  /** @param {string} path @returns {Promise<Verdict>} */
  function judge(path) {
    const signal = AbortSignal.timeout(TIME_LIMIT_SECONDS * 1000);
    return pool.run(path, { signal }).catch((error) => {
      if (!signal.aborted) throw error;
      throw new Refusal(
        'pdf_unreadable',
        `This PDF did not open within ${TIME_LIMIT_SECONDS} seconds.`,
        'file',
      );
    });
  }

  return {
    /** Refuses a file that a guest could not read. @param {string} path */
    async inspect(path) {
      const judged = turn.then(() => judge(path));
      turn = judged.catch(() => {});
      const verdict = await judged;
      if ('fault' in verdict) throw new Refusal(verdict.fault, CAUSES[verdict.fault], 'file');
      return verdict;
    },
    close: () => pool.destroy(),
  };
}

/** @typedef {ReturnType<typeof createPdfInspector>} PdfInspector */
