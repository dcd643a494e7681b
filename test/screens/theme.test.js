import { MD3LightTheme } from 'react-native-paper';
import { darkTheme, lightTheme } from '../../src/theme/themes';

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((digits) => {
    const level = parseInt(digits, 16) / 255;
    return level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colours) {
  const [darker, lighter] = colours.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const GROUNDS = ['background', 'surfaceContainerLow', 'surfaceContainer', 'surfaceContainerHigh'];
const TEXT_PAIRS = [
  ...GROUNDS.flatMap((ground) =>
    ['onSurface', 'onSurfaceVariant', 'primary', 'error'].map((ink) => [ink, ground]),
  ),
  ['onPrimary', 'primary'],
  ['onTertiary', 'tertiary'],
  ['onPrimaryContainer', 'primaryContainer'],
  ['onSecondaryContainer', 'secondaryContainer'],
  ['onTertiaryContainer', 'tertiaryContainer'],
  ['onErrorContainer', 'errorContainer'],
  ['inverseOnSurface', 'inverseSurface'],
  ['inversePrimary', 'inverseSurface'],
];

describe.each([
  ['light', lightTheme.colors],
  ['dark', darkTheme.colors],
])('the %s theme', (_, colors) => {
  test('gives every text a contrast of at least 4.5', () => {
    expect(
      TEXT_PAIRS.filter(([ink, ground]) => contrast(colors[ink], colors[ground]) < 4.5),
    ).toEqual([]);
  });

  test('has its own value for every colour that Paper uses', () => {
    expect(Object.keys(colors)).toEqual(expect.arrayContaining(Object.keys(MD3LightTheme.colors)));
  });
});
