import {
  addQuantities,
  calculateDifference,
  findQuantityError,
  isLargeDifference,
} from './quantity';

test('0.1 + 0.2 is exactly 0.3', () => {
  expect(addQuantities(0.1, 0.2)).toBe(0.3);
});

test.each([
  [0.3, 0.3, 0],
  [300, 0, -300],
  [250.1, 252.6, 2.5],
])(
  'system %p and counted %p differ by %p',
  (systemQty, countedQty, expected) => {
    expect(calculateDifference(systemQty, countedQty)).toBe(expected);
  },
);

test.each([
  [40, 5, true],
  [40, 61, true],
  [40, 20, false],
  [10, 1, false],
  [0, 10, true],
  [0, 9, false],
])(
  'system %p and counted %p is large: %p',
  (systemQty, countedQty, expected) => {
    expect(isLargeDifference(systemQty, countedQty)).toBe(expected);
  },
);

test.each([
  [0, 'pcs', null],
  [9999999, 'pcs', null],
  [1.234, 'kg', null],
  [-1, 'pcs', 'negative'],
  [9999999.001, 'kg', 'tooLarge'],
  [1.5, 'pcs', 'notWhole'],
  [1.2345, 'kg', 'tooPrecise'],
])('%p %s has the error %p', (quantity, unit, expected) => {
  expect(findQuantityError(quantity, unit)).toBe(expected);
});
