import fc from 'fast-check';

import { BOLT } from '../../dev/testing/fixtures';
import { calculateCheckDigit, parseUpcE } from './gtin';
import { buildScanIndex, matchScan } from './scanMatching';

const PARAMETERS = { seed: 1, numRuns: 300 };

const generateDigits = length =>
  fc.stringMatching(new RegExp(`^\\d{${length}}$`));
const gtins = fc
  .constantFrom(7, 11, 12, 13)
  .chain(generateDigits)
  .map(digits => digits + calculateCheckDigit(digits));

function listLabels(gtin) {
  const gtin14 = gtin.padStart(14, '0');
  return [
    gtin,
    gtin14,
    `]C101${gtin14}`,
    `(01)${gtin14}(10)AB`,
    `https://id.gs1.org/01/${gtin}`,
  ];
}

function matchCode(code, storedCode) {
  const item = { ...BOLT, barcodes: [{ code: storedCode, packQty: 1 }] };
  return matchScan(buildScanIndex({ items: [item], bins: [] }), code);
}

function assertProperty(...parameters) {
  fc.assert(fc.property(...parameters), PARAMETERS);
}

test('every label of a GTIN matches the padded and the unpadded barcode', () => {
  assertProperty(gtins, fc.constantFrom(0, 14), (gtin, storedLength) => {
    for (const label of listLabels(gtin)) {
      expect(matchCode(label, gtin.padStart(storedLength, '0')).type).toBe(
        'item',
      );
    }
  });
});

test('a wrong check digit never matches another form', () => {
  assertProperty(gtins, fc.integer({ min: 1, max: 9 }), (gtin, offset) => {
    const wrongGtin = gtin.slice(0, -1) + ((Number(gtin.at(-1)) + offset) % 10);

    for (const label of listLabels(wrongGtin)) {
      expect(matchCode(label, gtin).type).toBe('unknown');
    }
  });
});

test('a stored UPC-E matches the GTIN that it abbreviates', () => {
  const upcEs = fc.stringMatching(/^[01]\d{7}$/).filter(parseUpcE);

  assertProperty(upcEs, upcE => {
    expect(matchCode(parseUpcE(upcE), upcE).type).toBe('item');
  });
});

test('no lot number changes the quantity', () => {
  const lots = fc.stringMatching(/^(30|37|310\d|\d|A){1,8}$/);

  assertProperty(gtins, lots, (gtin, lot) => {
    expect(
      matchCode(`01${gtin.padStart(14, '0')}10${lot}`, gtin).quantity,
    ).toBe(1);
  });
});

test('no input throws', () => {
  const gtin = '09520123456788';
  const fragments = fc.oneof(
    fc.constantFrom(`01${gtin}`, `(01)${gtin}`, `https://a/01/${gtin}?`),
    fc.constantFrom(']C1', '\u001d', '(30)', '37', '3103', '=', '&', '%'),
    fc.string({ unit: 'binary' }),
    fc.stringMatching(/^\d+$/),
  );

  assertProperty(fc.array(fragments), parts => {
    expect(() => matchCode(parts.join(''), gtin)).not.toThrow();
  });
});
