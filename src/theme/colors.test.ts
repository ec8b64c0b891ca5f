import {darkColors, lightColors} from './colors';

/** WCAG 2's relative luminance. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map(digits => parseInt(digits, 16) / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...colors) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s theme', (_name, colors) => {
  const tones = Object.values(colors.tones);
  const textColors = [colors.text, colors.textMuted, colors.link, ...tones.map(tone => tone.text)];
  const surfaces = [colors.background, colors.surface, colors.surfaceMuted];
  const brandFills = [
    colors.header,
    colors.primary,
    colors.dangerFill,
    colors.brandControl,
    ...colors.gradient.slice(0, 2),
  ];

  test('every text color has a contrast of 4.5 on the fills that it is used on', () => {
    const pairs = [
      ...textColors.flatMap(text => surfaces.map(fill => [text, fill])),
      ...tones.map(({text, fill}) => [text, fill]),
      ...brandFills.map(fill => [colors.onBrand, fill]),
    ];

    expect(pairs.filter(pair => getContrastRatio(...pair) < 4.5)).toEqual([]);
  });

  test("a field's border has a contrast of 3 on a card", () => {
    expect(getContrastRatio(colors.inputBorder, colors.surface)).toBeGreaterThanOrEqual(3);
  });
});
