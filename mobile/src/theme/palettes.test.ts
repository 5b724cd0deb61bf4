import { darkTheme, lightTheme, type Theme } from './palettes';

const MIN_TEXT_CONTRAST_RATIO = 4.5;
const SURFACE_TOKENS = ['background', 'surface', 'surfaceMuted'] as const;

/** Relative luminance as WCAG 2 defines it. */
function getRelativeLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5].map(offset => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(textColor: string, backgroundColor: string) {
  const luminances = [textColor, backgroundColor].map(getRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** Each entry is a name, a text color and a background color. */
function listColorPairs({ colors, tones }: Theme) {
  const pairWithSurfaces = (name: string, textColor: string) =>
    SURFACE_TOKENS.map(surface => [`${name} on ${surface}`, textColor, colors[surface]]);
  return [
    ...pairWithSurfaces('textPrimary', colors.textPrimary),
    ...pairWithSurfaces('textSecondary', colors.textSecondary),
    ['onPrimary on primary', colors.onPrimary, colors.primary],
    ['textInverse on surfaceInverse', colors.textInverse, colors.surfaceInverse],
    ['primaryInverse on surfaceInverse', colors.primaryInverse, colors.surfaceInverse],
    ['textSecondary on border', colors.textSecondary, colors.border],
    // Green text on the page background uses success.text, because primary is too light there.
    ['primary on surface', colors.primary, colors.surface],
    ...Object.entries(tones).flatMap(([name, tone]) => [
      ...pairWithSurfaces(`${name}.text`, tone.text),
      [`${name}.text on ${name}.background`, tone.text, tone.background],
      [`textPrimary on ${name}.background`, colors.textPrimary, tone.background],
      [`${name}.onSolid on ${name}.solid`, tone.onSolid, tone.solid],
    ]),
  ];
}

test('computes the maximum contrast ratio for black on white', () => {
  expect(getContrastRatio('#000000', '#ffffff')).toBeCloseTo(21);
});

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('%s theme', (_themeName, theme) => {
  test.each(listColorPairs(theme))('%s meets WCAG AA', (_pairName, textColor, backgroundColor) => {
    expect(getContrastRatio(textColor, backgroundColor)).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST_RATIO,
    );
  });
});
