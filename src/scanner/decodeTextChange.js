/** Returns the text whose insertion turns `shorterText` into `longerText`, or null. */
function findInsertion(shorterText, longerText) {
  const length = longerText.length - shorterText.length;
  if (length <= 0) {
    return null;
  }
  let start = 0;
  while (shorterText[start] === longerText[start]) {
    start += 1;
  }
  return longerText.endsWith(shorterText.slice(start))
    ? longerText.slice(start, start + length)
    : null;
}

/**
 * Passes the keystrokes that changed an input's text to a `KeystrokeDecoder` or `KeystrokeBuffer`.
 * They are derived from the text because Android does not report hardware keys to `onKeyPress`.
 */
export function decodeTextChange(target, previousText, text) {
  if (findInsertion(text, previousText)?.length === 1) {
    target.pressBackspace();
  } else {
    // Without an insertion, the previous text was cleared or typed over.
    target.addText(findInsertion(previousText, text) ?? text);
  }
}
