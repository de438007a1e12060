import { searchSource } from '../../dev/testing/sourceFiles';
import { DEFAULT_LANGUAGE, LANGUAGE_NAMES } from './languages';
import { resources } from './resources';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const PLACEHOLDER_OR_TAG = /{{.*?}}|<.*?>/g;
const COUNT_PLACEHOLDER = '{{count, number}}';

function flattenEntries(group, prefix = '') {
  return Object.entries(group).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[`${prefix}${name}`, value]]
      : flattenEntries(value, `${prefix}${name}.`),
  );
}

function getTexts(language) {
  return Object.fromEntries(flattenEntries(resources[language].translation));
}

function listBaseKeys(texts) {
  const keys = Object.keys(texts).map(key => key.replace(PLURAL_SUFFIX, ''));
  return [...new Set(keys)];
}

function subtractKeys(keys, excludedKeys) {
  return keys.filter(key => !excludedKeys.includes(key));
}

/** A singular may leave out its count, as in "Discard this booking?". */
function listMarkers(key, text) {
  return (text.match(PLACEHOLDER_OR_TAG) ?? [])
    .filter(marker => !(key.endsWith('_one') && marker === COUNT_PLACEHOLDER))
    .sort();
}

const englishTexts = getTexts(DEFAULT_LANGUAGE);
const englishKeys = listBaseKeys(englishTexts);
const pluralKeys = englishKeys.filter(key => !(key in englishTexts));

describe.each(Object.keys(LANGUAGE_NAMES))('the language %s', language => {
  const texts = getTexts(language);

  test('has the same keys as English', () => {
    expect(listBaseKeys(texts).sort()).toEqual([...englishKeys].sort());
  });

  test('has exactly its CLDR forms of each plural', () => {
    const { pluralCategories } = new Intl.PluralRules(
      language,
    ).resolvedOptions();
    const expectedKeys = pluralKeys.flatMap(key =>
      pluralCategories.map(category => `${key}_${category}`),
    );

    const keys = Object.keys(texts).filter(key => PLURAL_SUFFIX.test(key));

    expect(keys.sort()).toEqual(expectedKeys.sort());
  });

  test('has the placeholders and tags of English', () => {
    for (const [key, text] of Object.entries(texts)) {
      const englishText = englishTexts[key.replace(PLURAL_SUFFIX, '_other')];

      expect([key, listMarkers(key, text)]).toEqual([
        key,
        listMarkers(key, englishText),
      ]);
    }
  });

  test('has no blank text', () => {
    expect(Object.keys(texts).filter(key => !texts[key].trim())).toEqual([]);
  });

  test('uses typographic quotes, apostrophes and ellipses', () => {
    expect(
      Object.values(texts).filter(text => /['"]|\.{3}/.test(text)),
    ).toEqual([]);
  });
});

describe('the source', () => {
  const sectionNames = Object.keys(resources[DEFAULT_LANGUAGE].translation);
  // Keys also appear outside `t()`, in actions and in lookup tables.
  const keyLiteral = new RegExp(
    `['"]((?:${sectionNames.join('|')})\\.[\\w.]+)['"]`,
    'g',
  );
  const usedKeys = [
    ...searchSource('src', /\bt\(\s*'(.+?)'/g),
    ...searchSource('src', keyLiteral),
  ];

  test('uses only defined keys', () => {
    expect(subtractKeys(usedKeys, englishKeys)).toEqual([]);
  });

  test('uses every key other than those of error codes', () => {
    const keys = englishKeys.filter(key => !key.startsWith('errors.'));

    expect(subtractKeys(keys, usedKeys)).toEqual([]);
  });

  test('builds a key at runtime only from an error code', () => {
    expect(searchSource('src', /`([\w.]+)\.\$\{/g)).toEqual(['errors']);
  });
});
