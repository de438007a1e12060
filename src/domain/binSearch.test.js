import { buildBinIndex, searchBins } from './binSearch';

const BIN_INDEX = buildBinIndex([
  { code: 'A-07', label: 'Beside B' },
  { code: 'A-B-7', label: '' },
  { code: 'B-07', label: 'Shelf' },
  { code: 'B-08', label: 'Shelf' },
  { code: 'B-70', label: 'Kühlraum Süd' },
  { code: 'DOCK', label: 'Receiving' },
]);

function searchCodes(query) {
  return searchBins(BIN_INDEX, query).map(({ code }) => code);
}

test.each(['B-07', 'b07', 'b 7', 'B.007'])('"%s" lists B-07 first', query => {
  expect(searchCodes(query)[0]).toBe('B-07');
});

test('a part of a code comes before a match in a label', () => {
  expect(searchCodes('B-0')).toEqual(['B-07', 'B-08', 'A-07']);
});

test("a label's words match in any order and without accents", () => {
  expect(searchCodes('sud kuhl')).toEqual(['B-70']);
});

test('a typo in a word is tolerated', () => {
  expect(searchCodes('recieving')).toEqual(['DOCK']);
});

test('another number is not a typo', () => {
  expect(searchCodes('B-09')).toEqual([]);
});
