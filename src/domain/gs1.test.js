import { BOLT } from '../../dev/testing/fixtures';
import { buildScanIndex, matchScan } from './scanMatching';

const GS = '\u001d';
// The GTIN and the SSCC of the examples in GS1's Digital Link standard.
const GTIN = '09520123456788';
const SSCC = '195201234567891232';

function matchCode(
  code,
  { unit = 'pcs', packQty = 1, storedCode = '9520123456788' } = {},
) {
  const item = { ...BOLT, unit, barcodes: [{ code: storedCode, packQty }] };
  return matchScan(buildScanIndex({ items: [item], bins: [] }), code);
}

test.each([
  `01${GTIN}`,
  `]C101${GTIN}`,
  `${GS}01${GTIN}`,
  `${GS}]C101${GTIN}`,
  `]d2${GS}01${GTIN}21SN1`,
  `01${GTIN}10AB${GS}17271231`,
  `01${GTIN}10AB17271231`,
  `1727123101${GTIN}`,
  `10AB${GS}01${GTIN}`,
  `(01)${GTIN}(10)ABC1(21)12345(17)180426`,
  `(10) AB (01) 0 9520123 45678 8`,
  `[01]${GTIN}[10]AB`,
  `https://id.gs1.org/01/${GTIN}`,
  `]Q1HTTPS://ID.GS1.ORG/01/${GTIN}/`,
  'https://id.gs1.org/gtin/9520123456788/lot/ABC1/ser/12345?exp=180426',
  `https://brand.example.com/some-extra/pathinfo/01/${GTIN}/22/2A#top`,
  `https://example.com/2027/01/01/${GTIN}`,
  `https://id.gs1.org/01/${GTIN}/10/ABC1/21/12345?17=180426`,
  `https://example.com/8004/9520614141234567?01=${GTIN}`,
])('%j is one of the item', code => {
  expect(matchCode(code)).toEqual({
    type: 'item',
    itemId: BOLT.id,
    quantity: 1,
  });
});

test.each([
  `(00)${SSCC}`,
  'https://id.gs1.org/414/9520123456788',
  `https://example.com/search?q=${GTIN}`,
  `10AB01${GTIN}`,
  `01${GTIN.slice(0, -1)}`,
])('%j names no item', code => {
  expect(matchCode(code)).toEqual({ type: 'unknown' });
});

describe('a count', () => {
  test.each([
    `(01)${GTIN}(30)25`,
    `01${GTIN}172712313000000025`,
    `01${GTIN}10AB${GS}3025`,
    `]C102${GTIN}3725${GS}10ABC123`,
    `00${SSCC}02${GTIN}3725`,
    `https://id.gs1.org/00/${SSCC}?02=${GTIN}&37=25&10=ABC123`,
  ])('of %j is 25', code => {
    expect(matchCode(code).quantity).toBe(25);
  });

  test('multiplies the pack quantity exactly', () => {
    const match = matchCode(`(01)${GTIN}(30)3`, { unit: 'm', packQty: 0.1 });

    expect(match.quantity).toBe(0.3);
  });

  test.each([110, 1210, 2100, 21000])(
    'of %i is not taken for a lot number',
    count => {
      expect(matchCode(`02${GTIN}37${count}`).quantity).toBe(count);
    },
  );

  test.each([
    ['inside a lot number', `01${GTIN}10AB3012`],
    [
      'inside a lot number in a URI',
      `https://id.gs1.org/01/${GTIN}/10/30/21/5`,
    ],
    ['joined with a lot number', `02${GTIN}371210AB`],
    ['joined with a numeric lot number', `02${GTIN}371210457`],
    ['joined with a date', `02${GTIN}37517271231`],
  ])('%s is not guessed', (_name, code) => {
    expect(matchCode(code).quantity).toBe(1);
  });

  test('is not read from a French GTIN', () => {
    const match = matchCode('3017620422003', { storedCode: '03017620422003' });

    expect(match.quantity).toBe(1);
  });
});

describe('a net weight', () => {
  test.each([
    [`(01)${GTIN}(3100)000012`, 12],
    [`01${GTIN}310200125010AB`, 12.5],
    [`https://example.com/01/${GTIN}?17=201225&3103=000195&3922=0299`, 0.195],
    [`(01)${GTIN}(3105)123456`, 1.235],
    [`(01)${GTIN}(3103)012500(30)4`, 12.5],
  ])('of %j is %d kg', (code, expected) => {
    expect(matchCode(code, { unit: 'kg', packQty: 5 }).quantity).toBe(expected);
  });

  test('is not the quantity of an item in pieces', () => {
    expect(matchCode(`(01)${GTIN}(3103)000195`).quantity).toBe(1);
  });

  test('is not read from a gross weight', () => {
    expect(matchCode(`(01)${GTIN}(3303)000195`, { unit: 'kg' }).quantity).toBe(
      1,
    );
  });
});
