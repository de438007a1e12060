import { createFormatters } from './createFormatters';
import { createI18n } from './createI18n';

const TODAY = new Date(2026, 2, 12, 14, 5);
const YESTERDAY = new Date(2026, 2, 11, 23, 59);
const LAST_TUESDAY = new Date(2026, 2, 10, 0, 30);

function buildFormatters(language, deviceOverrides) {
  const device = {
    locales: ['en-US'],
    uses24HourClock: true,
    ...deviceOverrides,
  };
  const i18n = createI18n(language, device.locales);
  return createFormatters({ i18n, language, device });
}

beforeEach(() => jest.setSystemTime(TODAY));

test.each([
  ['en', '1,234,567.125'],
  ['de', '1.234.567,125'],
  ['es', '1.234.567,125'],
  ['fr', '1\u202f234\u202f567,125'],
  ['pl', '1\u00a0234\u00a0567,125'],
  ['ro', '1.234.567,125'],
])('a number in %s reads %s', (language, expectedText) => {
  expect(buildFormatters(language).formatNumber(1234567.125)).toBe(
    expectedText,
  );
});

test.each([
  ['es', 'es-ES', ','],
  ['es', 'es-MX', '.'],
  ['de', 'en-US', ','],
])(
  'the decimal sign of %s on a device set to %s is "%s"',
  (language, locale, expectedSign) => {
    const { decimalSign } = buildFormatters(language, { locales: [locale] });

    expect(decimalSign).toBe(expectedSign);
  },
);

test.each([
  [1.5, '+1,5'],
  [0, '±0'],
  [-1.5, '−1,5'],
])('the difference %d reads %s in Polish', (difference, expectedText) => {
  expect(buildFormatters('pl').formatDifference(difference)).toBe(expectedText);
});

test('the piece unit is translated', () => {
  expect(buildFormatters('ro').formatQuantity(12, 'pcs')).toBe('12 buc.');
});

test("another unit keeps the ERP's name", () => {
  expect(buildFormatters('ro').formatQuantity(2.5, 'Rolls')).toBe('2,5 Rolls');
});

test.each([
  ['pl', '14:05', TODAY],
  ['pl', 'Wczoraj, 23:59', YESTERDAY],
  ['pl', 'wt., 10 mar, 00:30', LAST_TUESDAY],
  ['ro', '14:05', TODAY],
  ['ro', 'Ieri, 23:59', YESTERDAY],
  ['ro', 'mar., 10 mar., 00:30', LAST_TUESDAY],
])('a time in %s reads "%s"', (language, expectedText, date) => {
  const { formatDateTime } = buildFormatters(language);

  expect(formatDateTime(date.toISOString())).toBe(expectedText);
});

test('the current day has a name instead of a date', () => {
  expect(buildFormatters('pl').formatDay(TODAY.getTime())).toBe('Dzisiaj');
});

test("a time follows the device's 12-hour clock", () => {
  const { formatTime } = buildFormatters('en', { uses24HourClock: false });

  expect(formatTime(TODAY.getTime())).toMatch(/^2:05\sPM$/);
});

test('an error is translated by its code', () => {
  const error = { code: 'erp_unavailable', message: 'Read timed out.' };

  expect(buildFormatters('pl').formatError(error)).toBe('ERP nie odpowiada.');
});

test("a rejection keeps the ERP's message", () => {
  const error = { code: 'erp_rejected', message: 'Bin C-01 is locked.' };

  expect(buildFormatters('pl').formatError(error)).toBe('Bin C-01 is locked.');
});
