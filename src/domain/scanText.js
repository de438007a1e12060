// Scanners frame a code with control characters such as STX, ETX and a leading GS.
const CONTENT_PATTERN = /[^\0- ](?:[^]*[^\0- ])?/;
// An AIM symbology identifier, such as ]C1 for GS1-128.
const SYMBOLOGY_PATTERN = /^\][A-Za-z][0-9A-Za-z]/;
const GROUPED_DIGITS_PATTERN = /^\d+(\s+\d+)+$/;

function trimCode(code) {
  return CONTENT_PATTERN.exec(code.trim())?.[0] ?? '';
}

/** Splits what a scanner sent into its `symbology` identifier, or '', and the label's `data`. */
export function parseScanText(code) {
  const text = trimCode(code);
  const symbology = SYMBOLOGY_PATTERN.exec(text)?.[0] ?? '';
  return { symbology, data: trimCode(text.slice(symbology.length)) };
}

/** Removes surrounding whitespace, and the spaces with which digits are printed below a barcode. */
export function normalizeBarcode(code) {
  const text = code.trim();
  const isGrouped = text.includes(' ') && GROUPED_DIGITS_PATTERN.test(text);
  return isGrouped ? text.replace(/\s/g, '') : text;
}
