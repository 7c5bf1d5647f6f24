import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { LANGUAGES } from '@shared-compliance/contract/fields';
import { createIntl } from 'react-intl';
import { messagesFor } from '.';

const filesOf = (language) => readdirSync(join(__dirname, language));
const read = (language, file) => JSON.parse(readFileSync(join(__dirname, language, file), 'utf8'));
const english = messagesFor('en');
const keys = Object.keys(english);
const argumentsOf = (message) => [
  ...new Set([...message.matchAll(/(?<!(?:=\d+|one|other) ?)\{(\w+)\s*[,}]/g)].map(([, name]) => name)),
];

describe.each(LANGUAGES)('the %s catalogues', (language) => {
  const messages = messagesFor(language);

  test('are all registered, and keep to their own prefix', () => {
    for (const file of filesOf(language)) {
      const own = read(language, file);
      expect(messages).toMatchObject(own);
      expect(Object.keys(own).filter((key) => !key.startsWith(`${basename(file, '.json')}.`))).toEqual([]);
    }
  });

  test('have exactly the English keys', () => {
    expect(Object.keys(messages).sort()).toEqual([...keys].sort());
  });

  test('format every message from the values that the English one takes', () => {
    const errors = [];
    const intl = createIntl({ locale: language, messages, onError: (error) => errors.push(error.message) });
    for (const id of keys) {
      const values = Object.fromEntries(argumentsOf(english[id]).map((name) => [name, 2]));
      expect(intl.formatMessage({ id }, values)).not.toBe('');
    }
    expect(errors).toEqual([]);
  });
});

describe('the source', () => {
  const src = join(__dirname, '../src');
  const source = readdirSync(src, { recursive: true })
    .filter((file) => file.endsWith('.js') && !file.endsWith('.test.js'))
    .map((file) => readFileSync(join(src, file), 'utf8'))
    .join('\n');
  const features = filesOf('en').map((file) => basename(file, '.json'));
  const found = (pattern) => [...source.matchAll(pattern)].map(([, key]) => key);
  const written = new Set([
    ...found(/\bt\(\s*'([^']+)'/g),
    ...found(new RegExp(`'((?:${features.join('|')})\\.[\\w.]+)'`, 'g')),
  ]);
  const computed = found(new RegExp(`\`((?:${features.join('|')})\\.[\\w.]*)\\$\\{`, 'g'));

  test('uses no key that the catalogues lack', () => {
    expect(written.size).toBeGreaterThan(0);
    expect([...written].filter((key) => !(key in english))).toEqual([]);
    expect(computed.filter((prefix) => !keys.some((key) => key.startsWith(prefix)))).toEqual([]);
  });
});
