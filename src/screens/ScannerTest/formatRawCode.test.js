import { formatRawCode } from './formatRawCode';

test.each([
  ['Käse-07', 'Käse-07'],
  ['10AB\x1d17271231', '10AB<GS>17271231'],
  ['\x02 1001\t\r\n', '<STX><SP>1001<TAB><CR><LF>'],
  ['\x00\xa0\ufeff', '<U+0000><U+00A0><U+FEFF>'],
])('%j is shown as "%s"', (code, expected) => {
  expect(formatRawCode(code)).toBe(expected);
});
