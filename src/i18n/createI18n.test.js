import { createI18n } from './createI18n';

test.each([
  ['pl', 1, '1 towar'],
  ['pl', 2, '2 towary'],
  ['pl', 5, '5 towarów'],
  ['pl', 12, '12 towarów'],
  ['pl', 22, '22 towary'],
  ['pl', 50000, '50\u00a0000 towarów'],
  ['ro', 0, '0 articole'],
  ['ro', 1, '1 articol'],
  ['ro', 19, '19 articole'],
  ['ro', 20, '20 de articole'],
  ['ro', 102, '102 articole'],
  ['ro', 50000, '50.000 de articole'],
  ['fr', 0, '0 article'],
  ['fr', 1000000, '1\u202f000\u202f000 d’articles'],
  ['es', 1000000, '1.000.000 de artículos'],
])('in %s, the count %d reads "%s"', (language, count, expectedText) => {
  const i18n = createI18n(language, ['en-US']);

  expect(i18n.t('binPicker.itemCount', { count })).toBe(expectedText);
});

test("a number in a text follows the device's region", () => {
  const i18n = createI18n('es', ['es-MX']);

  expect(i18n.t('binPicker.itemCount', { count: 12000 })).toBe(
    '12,000 artículos',
  );
});

test('a number in a text follows a change of language', async () => {
  const i18n = createI18n('en', ['en-US']);
  i18n.t('binPicker.itemCount', { count: 12000 });

  await i18n.changeLanguage('de');

  expect(i18n.t('binPicker.itemCount', { count: 12000 })).toBe(
    '12.000 Artikel',
  );
});

test.each(['<b>A & B</b>', '{{query}}', '$t(common.back)', '$&'])(
  'the value %s is interpolated unchanged',
  query => {
    const i18n = createI18n('en', ['en-US']);

    expect(i18n.t('binPicker.noMatch', { query })).toBe(
      `No bin matches “${query}”`,
    );
  },
);

describe('with only the Intl constructors that Hermes has', () => {
  const fullIntl = Intl;

  beforeEach(() => {
    const { Collator, DateTimeFormat, NumberFormat } = fullIntl;
    global.Intl = { Collator, DateTimeFormat, NumberFormat };
    jest.resetModules();
  });

  afterEach(() => {
    global.Intl = fullIntl;
  });

  test('plural rules still apply', () => {
    const i18n = require('./createI18n').createI18n('pl', ['pl-PL']);

    expect(i18n.t('binPicker.itemCount', { count: 22 })).toBe('22 towary');
  });
});
