import { darkTheme, gradients, lightTheme } from './theme';

function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map(hex => parseInt(hex, 16) / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...hexColors) {
  const luminances = hexColors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listColorPairs({ colors, tones }) {
  return [
    ...Object.values(tones).flatMap(tone => [
      [tone.text, tone.fill],
      [tone.text, colors.surface],
    ]),
    ...gradients.brand.map(stopColor => [colors.onBrand, stopColor]),
    [colors.mutedText, colors.background],
    [colors.mutedText, colors.surface],
  ];
}

it.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('has a text contrast of at least 4.5 in the %s theme', (_name, theme) => {
  expect(listColorPairs(theme).filter(pair => calculateContrast(...pair) < 4.5)).toEqual([]);
});

it.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('has a chart and rating contrast of at least 3 in the %s theme', (_name, { colors }) => {
  const graphicColors = [colors.chartSeries, colors.rating];

  expect(graphicColors.filter(color => calculateContrast(color, colors.surface) < 3)).toEqual([]);
});
