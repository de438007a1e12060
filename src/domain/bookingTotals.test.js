import { countOutcomes, sumByUnit } from './bookingTotals';

const LINES = [
  { item: { unit: 'pcs' }, systemQty: 40, countedQty: 36 },
  { item: { unit: 'kg' }, systemQty: 0.1, countedQty: 0.1 },
  { item: { unit: 'pcs' }, systemQty: 18, countedQty: 0 },
  { item: { unit: 'kg' }, systemQty: 0.2, countedQty: 0.7 },
];

test('totals are exact and never mix units', () => {
  expect(sumByUnit(LINES)).toEqual([
    { unit: 'pcs', systemQty: 58, countedQty: 36 },
    { unit: 'kg', systemQty: 0.3, countedQty: 0.8 },
  ]);
});

test('each line is a match, short or over', () => {
  expect(countOutcomes(LINES)).toEqual({
    matchCount: 1,
    shortCount: 2,
    overCount: 1,
  });
});
