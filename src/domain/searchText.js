const NON_ASCII_PATTERN = /[^ -~]/;
const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;

// Characters that Unicode does not decompose, and what people type for them.
const REPLACEMENTS = {
  ß: 'ss',
  æ: 'ae',
  đ: 'd',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  '×': 'x',
  '’': "'",
};
const REPLACEABLE_PATTERN = new RegExp(
  `[${Object.keys(REPLACEMENTS).join('')}]`,
  'g',
);

/** Returns `text` in lower case and without accents. */
export function normalizeSearchText(text) {
  // Hermes calls into the platform for `normalize`, which is too slow to do for every item.
  if (!NON_ASCII_PATTERN.test(text)) {
    return text.toLowerCase();
  }
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_MARK_PATTERN, '')
    .replace(REPLACEABLE_PATTERN, character => REPLACEMENTS[character]);
}

/** Returns a predicate for normalized texts that contain every word of `query`, in any order. */
export function createWordMatcher(query) {
  const words = normalizeSearchText(query).split(/\s+/);
  return searchText => words.every(word => searchText.includes(word));
}
