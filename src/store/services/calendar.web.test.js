import { toIcs } from './calendar.ics';

// Its browser build is an ES module, and the visit's own id is used in any case.
jest.mock('nanoid', () => ({ nanoid: () => 'unused' }));

const VISIT = { id: 'v1', title: '工厂参观', location: 'Gate 2', notes: '' };
const linesOf = (event) =>
  toIcs({ ...VISIT, ...event })
    .replaceAll(/\r\n[ \t]/g, '')
    .split(/\r\n|\r|\n/);

test('a timed visit is written in UTC', () => {
  const when = {
    startsAtMs: Date.UTC(2030, 0, 7, 1),
    endsAtMs: Date.UTC(2030, 0, 7, 8),
    timeZone: 'Asia/Shanghai',
  };
  expect(linesOf({ when })).toEqual(
    expect.arrayContaining([
      'UID:v1',
      'SUMMARY:工厂参观',
      'DTSTART:20300107T010000Z',
      'DTEND:20300107T080000Z',
    ]),
  );
});

test('an all-day visit ends on the next day', () => {
  expect(linesOf({ when: { date: '2030-12-31' } })).toEqual(
    expect.arrayContaining(['DTSTART;VALUE=DATE:20301231', 'DTEND;VALUE=DATE:20310101']),
  );
});

test.each(['\r\n', '\n', '\r'])("a host's text stays text across %j", (lineBreak) => {
  const text = `a${lineBreak}END:VEVENT`;
  const lines = linesOf({ title: text, location: text, notes: text, when: { date: '2030-01-07' } });
  expect(lines.filter((line) => line.startsWith('END:VEVENT'))).toHaveLength(1);
});
