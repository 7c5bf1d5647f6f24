import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { simpleParser } from 'mailparser';

/** A mail's parts, with its sign-in `link`, `token` and `code` if it has them. */
export async function parseMail(source) {
  const { to, subject, text, html, headerLines } = await simpleParser(source);
  const [link, token] = /\S+\/sign-in#token=([\w-]+)/.exec(text) ?? [];
  const code = /^\d{8}$/m.exec(text)?.[0];
  return { to: to.value[0].address, subject, text, html, headerLines, link, token, code };
}

/** Reads the mail that a server without SMTP has written. */
export function openOutbox(dataDir) {
  const folder = join(dataDir, 'outbox');
  const parsed = new Map();
  const parse = async (name) => ({ name, ...(await parseMail(await readFile(join(folder, name)))) });

  /** Every mail to an address, oldest first. */
  return async function mailTo(address) {
    const names = (await readdir(folder).catch(() => [])).filter((name) => name.endsWith('.eml')).sort();
    const mails = [];
    for (const name of names) {
      if (!parsed.has(name)) parsed.set(name, parse(name));
      mails.push(await parsed.get(name));
    }
    return mails.filter(({ to }) => to === address.trim().toLowerCase());
  };
}
