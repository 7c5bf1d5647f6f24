import { device, launchApp, until, world } from '../../../test/support';
import { randomUUID } from 'node:crypto';
import { selectActiveCompanyId } from '../companies/selectors';
import { companyChosen } from '../companies/slice';
import { CHUNK_MAX_DOCUMENTS } from './chunks';
import { selectDocuments, selectDocumentsStatus } from './selectors';
import { markDocumentRead, syncDocuments } from './sync';

/** The cap that the Android build gives AsyncStorage's database. */
const ANDROID_DATABASE_BYTES = 64 * 1024 * 1024;

const companies = [];
beforeAll(async () => {
  for (let n = 0; n < 12; n += 1) companies.push(await world.createCompany({ name: `Supplier ${n}` }));
});

/** Publishing thousands of PDFs would take minutes, so the list is a real document, multiplied on the way. */
function serve(app, company, documents, epoch = 'first') {
  return app.network.intercept(new RegExp(`${company.id}/documents\\?`), (_, { req }) => {
    const query = new URL(req.url, app.network.url).searchParams;
    const [sinceEpoch, position] = (query.get('since') ?? '').split('_');
    const reset = sinceEpoch !== epoch;
    const from = reset ? 0 : Number(position);
    const to = Math.min(documents.length, from + Number(query.get('limit')));
    const page = { items: documents.slice(from, to), removedIds: [], hasMore: to < documents.length, reset };
    return { status: 200, body: JSON.stringify({ ...page, cursor: `${epoch}_${to}` }) };
  });
}

/** A guest of as many companies as `counts` has entries, holding that many documents of each. */
async function holding(counts, details) {
  const guest = await world.addGuest(companies[0]);
  for (const company of companies.slice(1, counts.length))
    await world.invite(company, { email: guest.email });
  const { id } = await world.publish(companies[0], [guest]);
  const sample = await world.call('GET', `/documents/${id}`, { token: guest.token });

  const app = await launchApp(world, { live: false });
  const lists = counts.map((length, index) =>
    Array.from({ length }, (_, n) => ({
      ...sample,
      ...details,
      id: randomUUID(),
      companyId: companies[index].id,
      publishedAt: new Date(Date.UTC(2030, 0) - n * 60_000).toISOString(),
    })),
  );
  lists.forEach((documents, index) => serve(app, companies[index], documents));
  await app.signIn(guest);
  for (const index of counts.keys()) await app.open(companies[index]);
  return { app, lists };
}

/** The keys read from the device between `act` and the moment the company first has rows. */
async function readsBeforeFirstRows(app, company, act) {
  device.reads.length = 0;
  await act();
  const hasRows = () => app.select(selectDocuments, company.id).length > 0;
  return new Promise((resolve) => {
    const check = () => hasRows() && resolve([...device.reads]);
    app.store.subscribe(check);
    check();
  });
}
const chunksIn = (keys) => keys.filter((key) => key.includes('/chunk-'));

test('starting and switching company read one chunk before the first rows, for 10,000 documents as for 100', async () => {
  const { app, lists } = await holding([100, 10_000]);
  const [small, large] = companies;
  app.goOffline();

  for (const [first, second] of [
    [large, small],
    [small, large],
  ]) {
    expect(app.select(selectActiveCompanyId)).toBe(first.id);
    const atStart = await readsBeforeFirstRows(app, first, app.restart);
    const onSwitch = await readsBeforeFirstRows(app, second, () => app.dispatch(companyChosen(second.id)));
    expect(chunksIn(atStart)).toHaveLength(1);
    expect(chunksIn(onSwitch).filter((key) => key.includes(second.id))).toHaveLength(1);
    await app.flush();
  }

  await app.until((state) => selectDocumentsStatus(state, large.id) === 'ready');
  const ids = (documents) => documents.map(({ id }) => id).join();
  expect(ids(app.select(selectDocuments, large.id))).toBe(ids(lists[1]));
});

test('marking one of 10,000 read changes one document and rewrites one small chunk', async () => {
  const { app } = await holding([10_000]);
  const before = await app.documents(companies[0]);
  app.goOffline();
  await app.flush();
  device.writes.length = 0;
  await app.dispatch(markDocumentRead(before[5000]));

  const after = await app.documents(companies[0]);
  expect(after.filter((document, n) => document !== before[n]).map(({ id }) => id)).toEqual([
    before[5000].id,
  ]);
  expect(chunksIn(device.writes)).toHaveLength(1);
  expect(JSON.parse(device.rows.get(chunksIn(device.writes)[0])).length).toBeLessThanOrEqual(
    CHUNK_MAX_DOCUMENTS,
  );
});

test("12 companies and 10,000 wordy documents fit Android's limits, and a sync with no changes touches none of it", async () => {
  const words = '检'.repeat(120);
  const details = {
    title: '检'.repeat(200),
    reason: words,
    product: words,
    assessor: words,
    reference: 'R-1',
  };
  const { app } = await holding([8900, ...Array(11).fill(100)], details);
  // Saving a document stores its description a second time. The device itself refuses a row that is too big.
  expect(2 * Buffer.byteLength([...device.rows.values()].join(''))).toBeLessThan(ANDROID_DATABASE_BYTES);

  await app.restart();
  await app.sync();
  await app.documents(companies[11]);
  device.writes.length = 0;
  await app.sync();
  expect(device.writes).toEqual([]);
  expect(app.select(selectDocuments, companies[0].id)).toEqual([]);
});

test('a full sync drops what it no longer lists, also when it is interrupted', async () => {
  const { app, lists } = await holding([1000]);
  const [company] = companies;
  const restored = lists[0].filter((_, n) => n % 3 > 0);
  serve(app, company, restored, 'second');
  const stop = app.network.intercept(/since=second_300/, (_, response) => void response.destroy());
  expect(await app.dispatch(syncDocuments(company.id))).toMatchObject({ code: 'offline' });
  expect(await app.documents(company)).toHaveLength(1000);

  await app.flush();
  await app.restart();
  stop();
  await app.sync();
  expect((await app.documents(company)).map(({ id }) => id)).toEqual(restored.map(({ id }) => id));
  await until(() => !device.storedText.includes(lists[0][999].id));
});
