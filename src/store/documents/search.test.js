import { filterDocuments } from './search';

const documents = [
  { id: 'a', type: 'test_result', title: 'Prüfbericht Größe', issuerName: 'Quality', lot: 'L-204' },
  { id: 'b', type: 'inspection', title: '包装检验报告', issuerName: 'Quality', assessor: 'Sample Labs' },
  { id: 'c', type: 'test_result', title: 'Test 50% (a+b)', issuerName: 'Export', reference: 'RÉF/7' },
];

test.each([
  [{}, 'abc'],
  [{ type: 'test_result' }, 'ac'],
  [{ query: '  PRUFBERICHT grosse ' }, 'a'],
  [{ query: 'ｌ-２０４' }, 'a'],
  [{ query: '检验' }, 'b'],
  [{ query: 'labs quality' }, 'b'],
  [{ query: 'ref/7' }, 'c'],
  [{ query: '(a+' }, 'c'],
  [{ query: 'quality', type: 'inspection' }, 'b'],
  [{ query: 'undefined' }, ''],
])('%j finds %j', (filter, ids) => {
  expect(filterDocuments(documents, filter).map(({ id }) => id)).toEqual([...ids]);
});
