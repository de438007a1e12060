import {
  BIN_B07,
  BIN_B08,
  BINS,
  BOLT,
  BOLT_BARCODE,
  GLOVE_PACK_BARCODE,
  GLOVES,
  ITEMS,
  TAPE,
} from '../../dev/testing/fixtures';
import { buildScanIndex, matchScan } from './scanMatching';

const UNKNOWN = { type: 'unknown' };

function matchCode(code, { items = ITEMS, bins = BINS } = {}) {
  return matchScan(buildScanIndex({ items, bins }), code);
}

function setBarcodes(item, ...codes) {
  return { ...item, barcodes: codes.map(code => ({ code, packQty: 1 })) };
}

function buildMatch(item, quantity = 1) {
  return { type: 'item', itemId: item.id, quantity };
}

describe('the order of matching', () => {
  test("a barcode wins over another item's number", () => {
    const items = [{ ...TAPE, number: BOLT_BARCODE }, BOLT];

    expect(matchCode(BOLT_BARCODE, { items })).toEqual(buildMatch(BOLT));
  });

  test('a barcode as stored wins over the same GTIN in another form', () => {
    const items = [setBarcodes(TAPE, `0${BOLT_BARCODE}`), BOLT];

    expect(matchCode(BOLT_BARCODE, { items })).toEqual(buildMatch(BOLT));
  });

  test('another form of a GTIN wins over an item number', () => {
    const items = [{ ...TAPE, number: `0${BOLT_BARCODE}` }, BOLT];

    expect(matchCode(`0${BOLT_BARCODE}`, { items })).toEqual(buildMatch(BOLT));
  });

  test('an item number wins over a bin code', () => {
    const bins = [{ ...BIN_B07, code: BOLT.number }];

    expect(matchCode(BOLT.number, { bins })).toEqual(buildMatch(BOLT));
  });
});

test('a pack barcode has the pack quantity', () => {
  expect(matchCode(GLOVE_PACK_BARCODE)).toEqual(buildMatch(GLOVES, 12));
});

test('an item number ignores letter case', () => {
  const items = [{ ...BOLT, number: 'Hb-m8' }];

  expect(matchCode('hB-M8', { items })).toEqual(buildMatch(BOLT));
});

test.each(['B-07', 'b-07', ']C0B-07', 'aisle b, shelf 7'])(
  '%s is a bin',
  code => {
    expect(matchCode(code)).toEqual({ type: 'bin', binId: BIN_B07.id });
  },
);

test('a label that two bins share selects neither', () => {
  const bins = [BIN_B07, { ...BIN_B08, label: BIN_B07.label }];

  expect(matchCode(BIN_B07.label, { bins })).toEqual(UNKNOWN);
});

test.each([
  ['UPC-A read as EAN-13', '0050000463916', '050000463916'],
  ['EAN-13 read as UPC-A', '050000463916', '0050000463916'],
  ['EAN-8 stored as GTIN-14', '96385074', '00000096385074'],
  ['UPC-E that ends in 0 to 2', '04252614', '042100005264'],
  ['UPC-E that ends in 3', '00985234', '009800000524'],
  ['UPC-E that ends in 4', '01234543', '012340000053'],
  ['UPC-E that ends in 5 to 9', '01234565', '012345000065'],
  ['UPC-A stored as UPC-E', '009800000524', '00985234'],
  ['symbology prefix', ']E04006381333931', '4006381333931'],
  ['symbology prefix on an internal code', ']C0INT-77', 'INT-77'],
  ['2-digit add-on', ']E3400638133393107', '4006381333931'],
  ['5-digit add-on', '4006381333931 51299', '4006381333931'],
  ['UPC-A with a 5-digit add-on', '05000046391651299', '050000463916'],
  ['surrounding whitespace', ' 4006381333931\r\n', '4006381333931'],
  ['STX and ETX', '\u00024006381333931\u0003', '4006381333931'],
  ['stored with stray whitespace', '04006381333931', '\u00a04006381333931\n'],
  ['stored in digit groups', '4006381333931', '4 006381 333931'],
  ['stored as an element string', '4006381333931', '(01)04006381333931'],
  ['stored with a wrong check digit', '4006381333930', '4006381333930'],
])('%s matches', (_name, code, storedCode) => {
  const items = [setBarcodes(BOLT, storedCode)];

  expect(matchCode(code, { items })).toEqual(buildMatch(BOLT));
});

describe('a code of several items', () => {
  // 01234565 is a valid EAN-8, and also the UPC-E of 012345000065.
  const items = [
    setBarcodes(BOLT, '00000001234565'),
    setBarcodes(TAPE, '012345000065'),
  ];
  const expected = {
    type: 'ambiguous',
    matches: [buildMatch(BOLT), buildMatch(TAPE)],
  };

  test('a shared barcode is ambiguous', () => {
    const sharingItems = [BOLT, setBarcodes(TAPE, BOLT_BARCODE)];

    expect(matchCode(BOLT_BARCODE, { items: sharingItems })).toEqual(expected);
  });

  test('eight digits that are an EAN-8 and a UPC-E are ambiguous', () => {
    expect(matchCode('01234565', { items })).toEqual(expected);
  });

  test('the symbology prefix of EAN-8 rules out UPC-E', () => {
    expect(matchCode(']E401234565', { items })).toEqual(buildMatch(BOLT));
  });
});

test('an item that stores a GTIN in two forms is one match', () => {
  const items = [setBarcodes(BOLT, '050000463916', '0050000463916')];

  expect(matchCode('00050000463916', { items })).toEqual(buildMatch(BOLT));
});

test.each([
  ['a truncated barcode', BOLT_BARCODE.slice(0, -1)],
  ['the GTIN of a pack that is not stored', '14006381333938'],
  ['part of an item number', '100'],
  ['an Object property', 'constructor'],
  ['the prototype key', '__proto__'],
  ['a barcode padded to 4,097 characters', BOLT_BARCODE.padEnd(4097)],
])('%s is unknown', (_name, code) => {
  expect(matchCode(code)).toEqual(UNKNOWN);
});

test('a blank code does not match blank fields', () => {
  const items = [{ ...setBarcodes(BOLT, ''), number: '' }];
  const bins = [{ ...BIN_B07, label: '' }];

  expect(matchCode(' ', { items, bins })).toEqual(UNKNOWN);
});
