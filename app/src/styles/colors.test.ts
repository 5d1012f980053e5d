import { darkColors, lightColors, type ColorName } from './colors';

const TONES = ['primary', 'warning', 'danger', 'info', 'neutral'] as const;
const GROUNDS = ['background', 'surface'] as const;

type ColorPair = [foreground: ColorName, background: ColorName];

const TEXT_PAIRS: ColorPair[] = [
  ...GROUNDS.flatMap((ground) =>
    (['text', 'textMuted', ...TONES] as const).map((color): ColorPair => [color, ground]),
  ),
  ...TONES.flatMap((tone): ColorPair[] => [
    [tone, `${tone}Tint`],
    ['text', `${tone}Tint`],
    ['onPrimary', tone],
  ]),
  ['noteText', 'noteBackground'],
];

/** Relative luminance, as WCAG 2 defines it. */
function computeLuminance(hexColor: string): number {
  const readChannel = (offset: number) => {
    const value = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * readChannel(1) + 0.7152 * readChannel(3) + 0.0722 * readChannel(5);
}

function computeContrast(first: string, second: string): number {
  const ratio = (computeLuminance(first) + 0.05) / (computeLuminance(second) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s theme', (_name, colors) => {
  test.each(TEXT_PAIRS)('%s text on %s has a contrast of 4.5', (foreground, background) => {
    expect(computeContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  test('the outline of an input has a contrast of 3', () => {
    expect(computeContrast(colors.inputBorder, colors.surface)).toBeGreaterThanOrEqual(3);
  });
});
