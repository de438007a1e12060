const NUMBER_WIDTH = 20;

function createSortKey(text) {
  return text
    .toLowerCase()
    .replace(/\d+/g, digits => digits.padStart(NUMBER_WIDTH, '0'));
}

function compareSortKeys({ key }, { key: otherKey }) {
  if (key === otherKey) {
    return 0;
  }
  return key < otherKey ? -1 : 1;
}

/**
 * Returns `values` sorted by `getText`, with "B-2" before "B-10".
 * `Intl.Collator` is not used, because Hermes calls into the platform for each comparison.
 */
export function sortNaturally(values, getText) {
  return values
    .map(value => ({ value, key: createSortKey(getText(value)) }))
    .sort(compareSortKeys)
    .map(({ value }) => value);
}
