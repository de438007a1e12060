import fc from 'fast-check';

import {
  BEARING,
  BOLT,
  BOLT_BARCODE,
  GLOVES,
  ITEMS,
} from '../../dev/testing/fixtures';
import { buildSearchIndex, searchItems } from './itemSearch';
import { buildScanIndex } from './scanMatching';

function runSearch(query, items = ITEMS, binItemIds = []) {
  const scanIndex = buildScanIndex({ items, bins: [] });
  return searchItems(buildSearchIndex({ items, scanIndex }), query, binItemIds);
}

function buildItems(descriptions) {
  return descriptions.map((description, index) => ({
    ...BEARING,
    id: `item-${index}`,
    number: `N${index}`,
    description,
  }));
}

test.each([
  ['a number', '1002', GLOVES],
  ['part of a word', 'itril', GLOVES],
  ['words in another order and case', '  GLOVES,  nitrile ', GLOVES],
  ['a barcode in another form', `0${BOLT_BARCODE}`, BOLT],
  ['an x for a multiplication sign', 'm8 x 40', BOLT],
  ['a missing letter', 'nitrle', GLOVES],
  ['an extra letter', 'bearring', BEARING],
  ['a wrong letter', 'gluves', GLOVES],
  ['swapped letters in a short word', 'blot', BOLT],
  ['a typo beside a number', 'baering 6204', BEARING],
])('finds an item by %s', (_name, query, expected) => {
  expect(runSearch(query).items).toEqual([expected]);
});

test.each([
  ['Śruba łącząca', 'laczaca sruba'],
  ['Maßband für Öltank', 'oltank massband'],
  ['Ecrou zingue', 'ÉCROU ZINGUÉ'],
  ['Cable 1.5 mm²', '1.5 mm2'],
])('finds "%s" by "%s"', (description, query) => {
  const items = buildItems([description]);

  expect(runSearch(query, items).items).toEqual(items);
});

test.each([
  ['a barcode with a wrong digit', '4006381333932'],
  ['a barcode without its last digit', BOLT_BARCODE.slice(0, -1)],
  ['a wrong item number', '1003'],
  ['a wrong type number', 'bearing 6205-2RS'],
  ['words of different items', 'nitrile bolt'],
  ['an unrelated word', 'xylophone'],
  ['a regular expression', '.*'],
  ['blank text', ' '],
  ['over 200 characters', 'bolt '.repeat(41)],
])('finds nothing for %s', (_name, query) => {
  expect(runSearch(query).items).toEqual([]);
});

test('a correctly spelled word does not find similar words', () => {
  const items = buildItems(['Clove oil', 'Glove box']);

  expect(runSearch('glove', items).items).toEqual([items[1]]);
});

test("the bin's items come first, even beyond the first 50 matches", () => {
  const items = buildItems(Array(200).fill('Washer'));

  expect(runSearch('washer', items, ['item-199']).items[0]).toBe(items[199]);
});

test("an exact item number comes before the bin's partial matches", () => {
  const items = buildItems(Array(11).fill('Washer'));

  expect(runSearch('n1', items, ['item-10']).items).toEqual([
    items[1],
    items[10],
  ]);
});

test('a match at the start of a word comes before one inside a word', () => {
  const items = buildItems(['Walnut stain', 'Lock nut']);

  expect(runSearch('nut', items).items).toEqual([items[1], items[0]]);
});

test.each([
  [50, false],
  [51, true],
])('%i matches give 50 items and hasMore %s', (matchCount, hasMore) => {
  const items = buildItems(Array(matchCount).fill('Washer'));

  expect(runSearch('washer', items)).toEqual({
    items: items.slice(0, 50),
    hasMore,
  });
});

test('no query throws', () => {
  const property = fc.property(fc.string({ unit: 'binary' }), query => {
    expect(() => runSearch(query)).not.toThrow();
  });

  fc.assert(property, { seed: 1 });
});
