const CHARACTER_NAMES = {
  '\x02': 'STX',
  '\x03': 'ETX',
  '\x04': 'EOT',
  '\t': 'TAB',
  '\n': 'LF',
  '\r': 'CR',
  '\x1d': 'GS',
  '\x1e': 'RS',
  ' ': 'SP',
};

// Control characters, spaces, and the soft hyphen, zero-width and direction marks.
const INVISIBLE_CHARACTER =
  // eslint-disable-next-line no-control-regex
  /[\x00-\x20\x7f-\xa0\xad\u200b-\u200f\u2028-\u202f\ufeff]/g;

function getCharacterName(character) {
  const hexCode = character.charCodeAt(0).toString(16).toUpperCase();
  return CHARACTER_NAMES[character] ?? `U+${hexCode.padStart(4, '0')}`;
}

/** Replaces each invisible character of `code` with its name, such as "<GS>". */
export function formatRawCode(code) {
  return code.replace(
    INVISIBLE_CHARACTER,
    character => `<${getCharacterName(character)}>`,
  );
}
