import { decodeTextChange } from './decodeTextChange';

test.each([
  ['an appended character', '100', '1001', '1'],
  ['a scan after a clear that Android ignored', '1001', '10011001', '1001'],
  ['the same scan after a clear', '1001', '1001', '1001'],
  ['a character typed over the selected text', '1001', '1', '1'],
  ['a scan at a caret inside the text', 'hex bolt', 'hex1001 bolt', '1001'],
  ['a deleted character', '1001', '100', 'Backspace'],
])('%s is decoded', (_name, previousText, text, expected) => {
  const keys = [];
  const target = {
    addText: addedText => keys.push(addedText),
    pressBackspace: () => keys.push('Backspace'),
  };

  decodeTextChange(target, previousText, text);

  expect(keys).toEqual([expected]);
});
