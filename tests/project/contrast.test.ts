import { darkColors, lightColors, TONES } from '../../src/theme/colors';

const SURFACES = ['page', 'card'];

const TEXT_PAIRS = [
  ...['text', 'muted', 'link', 'success', 'warning', 'error'].flatMap((name) =>
    SURFACES.map((surface) => [name, surface]),
  ),
  ...Object.values(TONES).flatMap(({ foreground, background }) => [
    [foreground, background],
    ['text', background],
  ]),
  ...['primary', 'destructive', 'badge'].map((fill) => ['onPrimary', fill]),
  ...['header', 'heroMiddle', 'heroBottom', 'inverse', 'black'].map((fill) => ['onHeader', fill]),
  ...['onHeaderMuted', 'onHeaderWarning'].flatMap((name) => ['header', 'heroMiddle'].map((fill) => [name, fill])),
  ...['onWhite', 'onWhiteLink'].map((name) => [name, 'white']),
  ...['onInverseSuccess', 'onInverseError'].map((name) => [name, 'inverse']),
  ['header', 'accent'],
];

function calculateLuminance(color: string): number {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(color.slice(index, index + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(first: string, second: string): number {
  const luminances = [calculateLuminance(first) + 0.05, calculateLuminance(second) + 0.05];
  return Math.max(...luminances) / Math.min(...luminances);
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s theme', (_name, colors) => {
  test.each(TEXT_PAIRS)('has AA contrast for %s text on %s', (foreground, background) => {
    expect(calculateContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(SURFACES)('has 3:1 contrast for a field’s border on %s', (surface) => {
    expect(calculateContrast(colors.fieldBorder, colors[surface])).toBeGreaterThanOrEqual(3);
  });
});
