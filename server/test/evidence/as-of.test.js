import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { cutOff } from '@shared-compliance/contract/evidence';
import fc from 'fast-check';
import { correct } from '../support/evidence.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer();
after(() => server.close());
const { world, clock } = server;

const HOUR_MS = 3600 * 1000;
const timeZone = 'Asia/Shanghai';
const dayOf = (at) => new Date(new Date(at).getTime() + 8 * HOUR_MS).toISOString().slice(0, 10);

test("a date ends at midnight in the company's time zone, on days of any length, and never after now", () => {
  const now = new Date('2030-01-10T10:00:00Z');
  const until = (asOf, zone) => cutOff(asOf, zone, now)?.until;
  assert.equal(until('2029-03-25', 'Europe/Berlin'), '2029-03-25T21:59:59.999Z');
  assert.equal(until('2029-10-28', 'Europe/Berlin'), '2029-10-28T22:59:59.999Z');
  assert.equal(until('2029-06-01T12:00:00+02:00', timeZone), '2029-06-01T10:00:00.000Z');
  for (const asOf of [undefined, '2030-01-10', '2030-01-11']) {
    assert.deepEqual(cutOff(asOf, timeZone, now), { asOf: '2030-01-10', until: now.toISOString() });
  }
  assert.equal(until('2030-01-12', timeZone), undefined);
});

test('a date that is malformed or in the future is refused', async () => {
  const company = await world.createCompany();
  const guest = await world.addGuest(company);
  for (const asOf of ['2020-02-30', 'yesterday', '', '2999-01-01']) {
    for (const part of ['holdings', 'evidence']) {
      const { status, body } = await world.request(
        'GET',
        `/companies/${company.id}/${part}?asOf=${asOf}`,
        guest,
      );
      assert.deepEqual([status, body.error.field], [400, 'asOf'], asOf);
    }
  }
});

/** Every page, joined. Each must agree with the first about the moment and the counts. */
async function readAll(company, guest, query, betweenPages = async () => {}) {
  const get = (more) => world.call('GET', `/companies/${company.id}/holdings?${query}${more}`, guest);
  const summaryOf = ({ asOf, until, total, takenBack }) => ({ asOf, until, total, takenBack });
  let page = await get('');
  const all = { ...page };
  while (page.hasMore) {
    await betweenPages();
    page = await get(`&cursor=${page.cursor}`);
    assert.deepEqual(summaryOf(page), summaryOf(all));
    all.items = [...all.items, ...page.items];
  }
  assert.equal(page.cursor, null);
  assert.equal(all.items.length, all.total);
  return all;
}

test('pages keep to the moment of the first, whatever is sent or corrected meanwhile', async () => {
  const company = await world.createCompany();
  const guest = await world.addGuest(company);
  const sent = [];
  while (sent.length < 5) sent.unshift(await world.publish(company, [guest]));
  const { items, bundleBytes } = await readAll(company, guest, 'limit=2', async () => {
    await world.publish(company, [guest]);
    await correct(world, company, sent.at(-1));
  });
  assert.deepEqual(
    items.map(({ id, version }) => [id, version]),
    sent.map(({ id }) => [id, 1]),
  );
  assert.equal(
    bundleBytes,
    sent.reduce((sum, { file }) => sum + file.length, 0),
  );

  for (const query of ['cursor=', 'cursor=x', 'cursor=1.x', 'limit=0', 'limit=1.5', 'limit=100000']) {
    const { status, body } = await world.request('GET', `/companies/${company.id}/holdings?${query}`, guest);
    assert.deepEqual([status, body.error.field], [400, query.split('=')[0]], query);
  }
});

/** Performs an action, if it is possible, on the server and on the model's document. */
async function perform(action, held, company, guest) {
  const { document, withdrawn, addressed, sent } = held;
  const send = () =>
    sent.some(({ version }) => version === held.document.version) ||
    sent.push({ version: held.document.version, sentOn: dayOf(clock.now()), openedOn: null });
  if (withdrawn) return;
  if (action === 'withdraw') {
    await world.withdraw(company, document);
    held.withdrawn = true;
  } else if (action === 'correct') {
    held.document = { id: document.id, version: (await correct(world, company, document)).version };
    if (addressed) send();
  } else if (action === 'add') {
    await world.addRecipient(company, document, guest);
    held.addressed = true;
    send();
  } else if (action === 'remove') {
    await world.removeRecipient(company, document, guest);
    held.addressed = false;
  } else if (addressed) {
    const opened = sent.at(action === 'open' ? -1 : 0);
    await world.call('POST', `/documents/${document.id}/read`, {
      token: guest.token,
      body: { version: opened.version },
    });
    opened.openedOn ??= dayOf(clock.now());
  }
}

test('as-of answers match a model that copies its whole state at the end of each day', async (t) => {
  t.after(clock.reset);
  const step = fc.record({
    hours: fc.integer({ min: 0, max: 20 }),
    index: fc.nat(2),
    action: fc.constantFrom(
      'add',
      'add',
      'correct',
      'correct',
      'open',
      'open',
      'open-first',
      'remove',
      'withdraw',
    ),
  });
  const property = fc.asyncProperty(fc.array(step, { minLength: 8, maxLength: 20 }), async (steps) => {
    clock.reset();
    const company = await world.createCompany({ timeZone });
    const [guest, other] = [await world.addGuest(company), await world.invite(company)];
    // Each step starts on the hour, so that the running clock stays far from the next midnight.
    let at = Math.ceil(Date.now() / HOUR_MS) * HOUR_MS;
    clock.set(at);
    const days = new Map([[dayOf(at - 24 * HOUR_MS), []]]);
    const model = [];
    for (const index of [0, 1, 2]) {
      const { id, version } = await world.publish(company, [other]);
      model.push({ document: { id, version }, addressed: false, withdrawn: false, sent: [] });
      if (index < 2) await perform('add', model[index], company, guest);
    }
    days.set(dayOf(at), structuredClone(model));
    for (const { hours, index, action } of steps) {
      if (hours) clock.set((at += hours * HOUR_MS));
      await perform(action, model[index], company, guest);
      days.set(dayOf(at), structuredClone(model));
    }

    const byId = (a, b) => a.id.localeCompare(b.id);
    for (const [day, then] of days) {
      const pairs = then.map((was, index) => [was, model[index]]).filter(([was]) => was.addressed);
      const expected = pairs
        .filter(([, is]) => is.addressed)
        .map(([was, is]) => ({
          ...was.document,
          status: was.withdrawn ? 'withdrawn' : 'current',
          sent: was.sent,
          superseded: is.sent.length > was.sent.length,
          withdrawn: is.withdrawn,
        }));
      const answer = await readAll(company, guest, `asOf=${day}&limit=1`);
      const files = answer.items.filter(({ withdrawnAt }) => !withdrawnAt);
      assert.equal(
        answer.bundleBytes,
        files.reduce((sum, { fileSizeBytes }) => sum + fileSizeBytes, 0),
        day,
      );
      const actual = answer.items.map(({ id, version, status, versions, supersededAt, withdrawnAt }) => ({
        id,
        version,
        status,
        sent: versions.map((one) => ({
          version: one.version,
          sentOn: dayOf(one.sentAt),
          openedOn: one.openedAt && dayOf(one.openedAt),
        })),
        superseded: Boolean(supersededAt),
        withdrawn: Boolean(withdrawnAt),
      }));
      assert.deepEqual(actual.sort(byId), expected.sort(byId), day);
      assert.equal(answer.takenBack, pairs.length - expected.length, day);
    }
  });
  await fc.assert(property, { seed: 6, numRuns: 15, endOnFailure: true });
});
