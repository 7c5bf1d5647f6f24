import assert from 'node:assert/strict';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { test } from 'node:test';
import { GUEST_LIST_MAX_ROWS } from '@shared-compliance/contract/limits';
import { stringify } from 'csv-stringify/sync';
import fc from 'fast-check';
import iconv from 'iconv-lite';
import writeExcelFile from 'write-excel-file/node';
import yauzl from 'yauzl';
import yazl from 'yazl';
import { readGuestList } from '../../src/features/imports/guest-list/read.js';

const HEADER = ['email', 'name', 'organisation'];
const PEOPLE = [
  ['ines@example.com', 'Inès Brühl', 'Käsewerk Süd GmbH'],
  ['joao@example.org', "João D'Ávila", 'Caixas; Fitas, Lda.'],
];

const csv = (rows, options) => Buffer.from(stringify(rows, options));
const xlsx = (sheets) =>
  writeExcelFile(Object.entries(sheets).map(([sheet, data]) => ({ sheet, data }))).toBuffer();
const read = (content, options) => readGuestList(Buffer.from(content), options);
const problemOf = async (content, options) => (await read(content, options)).layout.problem;

async function peopleIn(content, options) {
  const { layout, entries } = await read(content, options);
  assert.equal(layout.problem, null);
  return entries.map((entry) => entry.fault ?? [entry.email, entry.displayName, entry.organisation]);
}

/** The usual workbook, with the XML of its sheet changed. */
async function alteredWorkbook(change) {
  const archive = await yauzl.fromBufferPromise(await xlsx({ List: [HEADER, ...PEOPLE] }));
  const copy = new yazl.ZipFile();
  for await (const entry of archive.eachEntry()) {
    if (entry.fileName.endsWith('/')) continue;
    const xml = String(await buffer(await archive.openReadStreamPromise(entry)));
    copy.addBuffer(Buffer.from(entry.fileName.endsWith('/sheet1.xml') ? change(xml) : xml), entry.fileName);
  }
  copy.end();
  return buffer(copy.outputStream);
}

const samples = process.env.SAMPLES_DIR;
test(
  'every sample list gives the expected people',
  { skip: !samples && 'SAMPLES_DIR is unset' },
  async () => {
    const folder = join(samples, 'invitations');
    const expected = JSON.parse(await readFile(join(folder, 'expected.json'), 'utf8'));
    const names = (await readdir(folder)).filter((name) => name !== 'expected.json');
    assert.ok(names.length > 0);
    for (const name of names) {
      assert.deepEqual(
        await peopleIn(await readFile(join(folder, name))),
        expected.map((person) => [person.email, person.displayName, person.organisation]),
        name,
      );
    }
  },
);

const plain = stringify([HEADER, ...PEOPLE]);
const splitNames = PEOPLE.map(([email, name, organisation]) => [email, ...name.split(' '), organisation]);
const SAME_LIST = {
  'in Windows-1252': iconv.encode(plain, 'windows-1252'),
  "as Excel's Unicode text": iconv.encode(stringify([HEADER, ...PEOPLE], { delimiter: '\t' }), 'utf-16'),
  "with Excel's sep= line": `sep=;\r\n${stringify([HEADER, ...PEOPLE], { delimiter: ';' })}`,
  'with a space after each comma': csv([HEADER, ...PEOPLE], { delimiter: ', ', quoted_match: /,/ }),
  'with decomposed accents': plain.normalize('NFD'),
  'under a title that holds an address': `Exported by,sales@example.com\n\n${plain}`,
  'with its header repeated': csv([HEADER, PEOPLE[0], HEADER, PEOPLE[1]]),
  'with Chinese headings': csv([['电子邮箱', '姓名', '公司名称'], ...PEOPLE]),
  'with bilingual headings': csv([['E-Mail*', 'Kontakt / Contact', 'Firma (Pflichtfeld)'], ...PEOPLE]),
  'with an unknown heading over the addresses': csv([['Login', 'Name', 'Company'], ...PEOPLE]),
  'with first and last names': csv([['Email', 'First Name', 'Last_name', 'Account Name'], ...splitNames]),
  'with Vorname and Name': csv([['E-Mail-Adresse', 'Vorname', 'Name', 'Firma'], ...splitNames]),
  'with Nombre and Apellidos': csv([['Correo', 'Nombre', 'Apellidos', 'Empresa'], ...splitNames]),
  'with a first name beside the whole name': csv([
    [...HEADER, 'First name'],
    ...PEOPLE.map((person) => [...person, person[1].split(' ')[0]]),
  ]),
  'with Name <address> cells': csv([
    ['Contact', 'Company'],
    ...PEOPLE.map(([email, name, organisation]) => [`"${name}" <${email}>`, organisation]),
  ]),
  'with mailto: links': plain.replace(/\w+@/g, 'mailto:$&'),
  'on the second sheet': await xlsx({ Notes: [['Read me']], List: [['Buyers'], [], HEADER, ...PEOPLE] }),
};
for (const [form, content] of Object.entries(SAME_LIST)) {
  test(`the same list ${form} gives the same people`, async () => {
    assert.deepEqual(await peopleIn(content), PEOPLE);
  });
}

test('any list survives any separator, quoting, line ending and column order', async () => {
  const words = fc.stringMatching(/^[A-Zé张][a-zü,;"'|=<]{4,9} [A-Z][a-z]{1,6}$/);
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(words, words), { minLength: 1, maxLength: 8 }),
      fc.shuffledSubarray([0, 1, 2], { minLength: 3 }),
      fc.record({
        delimiter: fc.constantFrom(',', ';', '\t', '|'),
        record_delimiter: fc.constantFrom('\n', '\r\n', '\r'),
        quoted: fc.boolean(),
      }),
      async (names, order, format) => {
        const people = names.map((pair, index) => [`buyer${index}@example.com`, ...pair]);
        const rows = [HEADER, ...people].map((row) => order.map((column) => row[column]));
        assert.deepEqual(await peopleIn(csv(rows, { ...format, bom: true })), people);
      },
    ),
    { seed: 5, numRuns: 150 },
  );
});

test('a Chinese family name comes first', async () => {
  assert.deepEqual(await peopleIn('邮箱,名,姓,公司\nwei@example.com,伟,张,华星包装'), [
    ['wei@example.com', '张伟', '华星包装'],
  ]);
});

test('a chosen encoding overrules detection', async () => {
  assert.deepEqual(await peopleIn(iconv.encode(plain, 'macintosh'), { encoding: 'macintosh' }), PEOPLE);
});

test('rows keep the line numbers that an editor shows', async () => {
  const { layout, entries } = await read(
    'Buyers\n\nemail,name,company,notes\na@example.com,Ann,Acme,"two\nlines"\n\nb@example.com,Bo,Acme,\n',
  );
  assert.deepEqual([layout.headerLine, ...entries.map((entry) => entry.line)], [3, 4, 7]);
});

test('each bad row is explained, and the rows around it are kept', async () => {
  const rows = [
    'not an address,Ann,Acme',
    'a@example.com; b@example.com,Ann,Acme',
    'c@example.com,,N/A',
    'd@example.com,"Dee,Acme',
    'e@example.com,Eve,Acme, Inc.',
    `f@example.com,${'F'.repeat(121)},Acme`,
    'g@example.com,"Gus" Grey,Acme',
    'h@example.com,Hal,"Acme, Inc."',
  ];
  assert.deepEqual(await peopleIn([HEADER, ...rows].join('\n')), [
    '"not an address" is not an e-mail address.',
    'The cell holds several addresses. Give each its own row.',
    'The name is missing. The organisation is missing.',
    'A quotation mark on this line is never closed.',
    'This row has more cells than the header. Put quotation marks round a value with a comma.',
    'The name must be at most 120 characters.',
    ['g@example.com', '"Gus" Grey', 'Acme'],
    ['h@example.com', 'Hal', 'Acme, Inc.'],
  ]);
});

test("a formula's error in a workbook is a missing value", async () => {
  const workbook = await alteredWorkbook((xml) =>
    xml.replace(/<c r="C2".*?<\/c>/, '<c r="C2" t="e"><v>#N/A</v></c>'),
  );
  assert.deepEqual(await peopleIn(workbook), ['The organisation is missing.', PEOPLE[1]]);
});

test('an ambiguous list names the cause, and a choice settles it', async () => {
  const twoAddresses = csv([[...HEADER, 'Work e-mail'], ...PEOPLE.map((row) => [...row, `x${row[0]}`])]);
  const columns = { email: 0, displayName: 1, organisation: 2 };
  assert.match(await problemOf(twoAddresses), /"email" \(column A\) and "Work e-mail" \(column D\)/);
  assert.deepEqual(await peopleIn(twoAddresses, { columns }), PEOPLE);

  assert.match(await problemOf(csv(PEOPLE)), /recognised as the name.*no header row/);
  assert.deepEqual(await peopleIn(csv(PEOPLE), { columns }), PEOPLE);

  const unknown = csv([['A', 'B', 'C'], ...PEOPLE]);
  assert.match(await problemOf(unknown), /headings are "A", "B", "C"/);
  assert.deepEqual(await peopleIn(unknown, { columns }), PEOPLE);

  const twoSheets = await xlsx({ North: [HEADER, PEOPLE[0]], South: [HEADER, PEOPLE[1]] });
  assert.match(await problemOf(twoSheets), /"North" and "South"/);
  assert.deepEqual(await peopleIn(twoSheets, { sheet: 'South' }), [PEOPLE[1]]);

  const noOrganisation = 'email,name\na@example.com,Ann';
  assert.match(await problemOf(noOrganisation), /one organisation for everyone/);
  assert.deepEqual(await peopleIn(noOrganisation, { organisation: 'Acme' }), [
    ['a@example.com', 'Ann', 'Acme'],
  ]);
});

test('a mapping that does not fit the list is explained', async () => {
  assert.match(await problemOf(plain, { columns: { email: 7 } }), /no column H/);
  assert.match(await problemOf(plain, { columns: { email: 0, displayName: 0 } }), /chosen twice/);
});

test('a file that is not a list is refused with the cause', async () => {
  const oldWorkbook = Buffer.concat([Buffer.from('d0cf11e0a1b11ae1', 'hex'), Buffer.alloc(600)]);
  const cutShort = (await xlsx({ List: [HEADER, ...PEOPLE] })).subarray(0, 900);
  for (const [content, message] of [
    ['', /empty/],
    [' \n,,\n', /empty/],
    ['%PDF-1.7\n', /PDF/],
    [oldWorkbook, /XLS workbook/],
    [cutShort, /damaged/],
  ]) {
    await assert.rejects(read(content), { code: 'file_unreadable', message });
  }
});

test('a list is read up to the row limit and refused past it', async () => {
  const rows = (count) => `${HEADER}\n${'a@example.com,Ann,Acme\n'.repeat(count)}`;
  assert.equal((await read(rows(GUEST_LIST_MAX_ROWS))).entries.length, GUEST_LIST_MAX_ROWS);
  await assert.rejects(read(rows(GUEST_LIST_MAX_ROWS + 1)), { code: 'too_large', message: /50,000 rows/ });
});

test('a small workbook that would inflate hugely is refused', async () => {
  const padded = await alteredWorkbook((xml) => xml + ' '.repeat(101 * 1024 * 1024));
  await assert.rejects(read(padded), { code: 'too_large', message: /100 MB/ });

  const understated = Buffer.from(padded);
  understated.writeUInt32LE(1000, understated.lastIndexOf('xl/worksheets/sheet1.xml') - 22);
  await assert.rejects(read(understated), { code: 'file_unreadable' });

  for (const far of ['<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>', '<row r="2e9"></row>']) {
    const sparse = await alteredWorkbook((xml) => xml.replace('</sheetData>', `${far}</sheetData>`));
    await assert.rejects(read(sparse), { code: 'too_large', message: /million cells/ });
  }
});
