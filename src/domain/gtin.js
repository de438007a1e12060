const GTIN_LENGTHS = [8, 12, 13, 14];
const GTIN_PATTERN = /^(\d{8}|\d{12,14})$/;
const UPC_E_PATTERN = /^[01]\d{7}$/;
// A UPC-A with a 2-digit add-on is left out: it has the length of a GTIN-14.
const ADD_ON_PATTERN = /^(?:(\d{13})\d{2}|(\d{12,13})\d{5})$/;

export function calculateCheckDigit(digits) {
  const weightedSum = [...digits]
    .reverse()
    .reduce((sum, digit, index) => sum + digit * (index % 2 === 0 ? 3 : 1), 0);
  return String((10 - (weightedSum % 10)) % 10);
}

/** Returns `digits` padded to a GTIN-14, or null if its length or its check digit is wrong. */
export function parseGtin(digits) {
  const isValid =
    GTIN_PATTERN.test(digits) &&
    digits.endsWith(calculateCheckDigit(digits.slice(0, -1)));
  return isValid ? digits.padStart(14, '0') : null;
}

/** Returns the GTIN-14 that an 8-digit UPC-E abbreviates, or null. */
export function parseUpcE(digits) {
  return UPC_E_PATTERN.test(digits) ? parseGtin(expandUpcE(digits)) : null;
}

/** Returns the GTIN-14 of an EAN-13 or UPC-A that is followed by an issue or price add-on, or null. */
export function parseGtinWithAddOn(digits) {
  const match = ADD_ON_PATTERN.exec(digits);
  return match && parseGtin(match[1] ?? match[2]);
}

/** Lists the ways in which an ERP can store the GTIN-14 `gtin`. */
export function listGtinForms(gtin) {
  const unpaddedForms = GTIN_LENGTHS.map(length => gtin.slice(-length)).filter(
    form => form.padStart(14, '0') === gtin,
  );
  return [...unpaddedForms, ...listUpcEForms(gtin), `01${gtin}`, `(01)${gtin}`];
}

// The seventh digit of a UPC-E says where the zeros of the UPC-A were removed.
function expandUpcE(upcE) {
  const mode = Number(upcE[6]);
  const checkDigit = upcE[7];
  if (mode <= 2) {
    return `${upcE.slice(0, 3)}${mode}0000${upcE.slice(3, 6)}${checkDigit}`;
  }
  if (mode <= 4) {
    return `${upcE.slice(0, mode + 1)}00000${upcE.slice(mode + 1, 6)}${checkDigit}`;
  }
  return `${upcE.slice(0, 6)}0000${mode}${checkDigit}`;
}

function listUpcEForms(gtin) {
  const upcA = gtin.slice(2);
  return [
    `${upcA.slice(0, 3)}${upcA.slice(8, 11)}${upcA[3]}${upcA[11]}`,
    `${upcA.slice(0, 4)}${upcA.slice(9, 11)}3${upcA[11]}`,
    `${upcA.slice(0, 5)}${upcA[10]}4${upcA[11]}`,
    `${upcA.slice(0, 6)}${upcA.slice(10)}`,
  ].filter(candidate => parseUpcE(candidate) === gtin);
}
