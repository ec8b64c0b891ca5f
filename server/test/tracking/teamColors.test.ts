import {expect, test} from 'vitest';
import {teamColors} from '../../src/teamColors.ts';

function getLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map(digits => parseInt(digits, 16) / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(pair) {
  const [darker, lighter] = pair.map(getLuminance).sort((first, second) => first - second);
  return (lighter + 0.05) / (darker + 0.05);
}

test.each(Object.entries(teamColors))('%s has AA contrast in both themes', (_name, color) => {
  const pairs = [
    ...['#FFFFFF', '#EEF3F8', color.tint].map(background => [color.primary, background]),
    ...['#181F2B', '#0C1017', color.darkTint].map(background => [color.darkText, background]),
  ];
  expect(pairs.filter(pair => getContrast(pair) < 4.5)).toEqual([]);
});
