import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { simpleParser } from 'mailparser';

/** Reads the mail that a server without SMTP has written. */
export function openOutbox(dataDir) {
  const folder = join(dataDir, 'outbox');
  const parsed = new Map();

  async function parse(name) {
    const { to, subject, text, html, headerLines } = await simpleParser(await readFile(join(folder, name)));
    const [link, token] = /\S+\/sign-in#token=([\w-]+)/.exec(text) ?? [];
    const code = /^\d{8}$/m.exec(text)?.[0];
    return {
      name,
      to: to.value[0].address,
      subject,
      text,
      html,
      headerLines,
      link,
      token,
      code,
    };
  }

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
