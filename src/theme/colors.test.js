import { darkColors, lightColors } from './colors';

const MIN_CONTRAST_RATIO = 4.5;
const TONES = ['primary', 'success', 'warning', 'danger', 'neutral'];

const TEXT_ON_SURFACE_PAIRS = [
  ...['text', 'textSecondary', ...TONES].flatMap(name => [
    [name, 'card'],
    [name, 'floating'],
    [name, 'background'],
  ]),
  ...TONES.flatMap(tone => [
    [tone, `${tone}Tint`],
    ['text', `${tone}Tint`],
    ['onPrimary', tone],
  ]),
  ['onHeaderSecondary', 'header'],
  ['onHeaderSecondary', 'brand'],
  ['brand', 'onHeader'],
  ['onBadge', 'badge'],
];

/** The relative luminance of a `#RRGGBB` color, as WCAG 2 defines it. */
function getLuminance(color) {
  const [red, green, blue] = color
    .match(/\w\w/g)
    .map(hex => parseInt(hex, 16) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...colors) {
  const luminances = colors.map(color => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

test.each([
  ['light', lightColors],
  ['dark', darkColors],
])('every %s text color has enough contrast on its surface', (_, colors) => {
  const failingPairs = TEXT_ON_SURFACE_PAIRS.filter(
    ([text, surface]) =>
      getContrastRatio(colors[text], colors[surface]) < MIN_CONTRAST_RATIO,
  );

  expect(failingPairs).toEqual([]);
});
