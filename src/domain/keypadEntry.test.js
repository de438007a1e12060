import fc from 'fast-check';

import { applyKey, createEntry, evaluateEntry } from './keypadEntry';
import { findQuantityError } from './quantity';

function evaluateKeys(keys, { initialQty = null, unit = 'kg' } = {}) {
  return evaluateEntry(
    [...keys].reduce(applyKey, createEntry(initialQty)),
    unit,
  );
}

test.each([
  ['0', 0],
  ['007', 7],
  ['1.4', 1.4],
  ['1,4', 1.4],
  [',5', 0.5],
  ['1..05', 1.05],
  ['2.', 2],
  ['3*12', 36],
  ['5+3*12', 41],
  ['3+*12', 36],
  ['3*', 3],
  ['+3', 3],
  ['0.1+0.2', 0.3],
  ['1.1*3', 3.3],
  ['9999999', 9999999],
])('the keys %s give %d', (keys, quantity) => {
  expect(evaluateKeys(keys)).toEqual({ quantity, error: null });
});

test.each([
  ['a first digit replaces', ['7'], 7],
  ['a plus extends', ['+', '4'], 40],
  ['a multiplication extends', ['*', '2'], 72],
  ['Backspace shortens', ['Backspace'], 3],
  ['Clear blanks', ['Clear'], null],
])('%s the initial quantity', (_name, keys, quantity) => {
  expect(evaluateKeys(keys, { initialQty: 36 })).toEqual({
    quantity,
    error: null,
  });
});

test.each([
  ['1.5', 'pcs', 'notWhole'],
  ['1,000', 'pcs', 'notWhole'],
  ['1.2345', 'kg', 'tooPrecise'],
  ['0.05*0.05', 'kg', 'tooPrecise'],
  ['1,000.5', 'kg', 'repeatedDecimalSign'],
  ['9999999+1', 'pcs', 'tooLarge'],
])('%s %s has the error %s and no quantity', (keys, unit, error) => {
  expect(evaluateKeys(keys, { unit })).toEqual({ quantity: null, error });
});

test('no sequence of keys gives an invalid quantity', () => {
  const key = fc.constantFrom(...'0159.,+*', '00', 'Backspace', 'Clear');

  fc.assert(
    fc.property(
      fc.array(key, { size: 'medium' }),
      fc.constantFrom('pcs', 'kg'),
      (keys, unit) => {
        const { quantity } = evaluateKeys(keys, { unit });
        expect(findQuantityError(quantity ?? 0, unit)).toBeNull();
      },
    ),
    { seed: 1, numRuns: 1000 },
  );
});
