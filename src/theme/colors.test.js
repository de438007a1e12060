import { darkColors, lightColors } from './colors';

const TONES = ['neutral', 'info', 'success', 'warning', 'error'];
const COLOR_PAIRS = [
  ['text', 'surfaceVariant'],
  ['textSecondary', 'surfaceVariant'],
  ['textSecondary', 'background'],
  ['onPrimary', 'primary'],
  ['onPrimary', 'error'],
  ['onAccent', 'accent'],
  ['onHeader', 'titleBar'],
  ['onHeaderSecondary', 'headerControl'],
  ...TONES.map(tone => [tone, `${tone}Container`]),
  ...TONES.map(tone => [tone, 'surface']),
];

// The formulas are those of WCAG 2.2.
function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map(channel => parseInt(channel, 16) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...hexColors) {
  const luminances = hexColors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s colors', (_scheme, colors) => {
  test.each(COLOR_PAIRS)('%s on %s has a contrast of 4.5', (text, ground) => {
    expect(calculateContrast(colors[text], colors[ground])).toBeGreaterThan(
      4.5,
    );
  });
});
