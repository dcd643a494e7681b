// The light and dark Material 3 themes, built from palette.json.
import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper';
import { font } from './fonts';
import palette from './palette.json';

const BLACK = palette.dark.background;

const withOpacity = (hex, opacity) =>
  hex +
  Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0');

function faceFor(variant) {
  if (variant.startsWith('headline') || variant === 'titleLarge') return font.semiBold;
  return variant.startsWith('title') || variant.startsWith('label') ? font.medium : font.regular;
}

const fonts = Object.fromEntries(
  Object.entries(MD3LightTheme.fonts).map(([variant, style]) => [
    variant,
    { ...style, ...faceFor(variant), letterSpacing: 0 },
  ]),
);

const themeFrom = (base, roles) => ({
  ...base,
  fonts,
  colors: {
    ...roles,
    surfaceDisabled: withOpacity(roles.onSurface, 0.12),
    onSurfaceDisabled: withOpacity(roles.onSurface, 0.38),
    shadow: BLACK,
    scrim: BLACK,
    backdrop: withOpacity(BLACK, 0.6),
    // Keeps text readable over a photo of any brightness.
    photoShade: withOpacity(BLACK, 0.56),
    onPhoto: palette.light.background,
    elevation: {
      level0: 'transparent',
      level1: roles.surfaceContainerLow,
      level2: roles.surfaceContainer,
      level3: roles.surfaceContainerHigh,
      level4: roles.surfaceContainerHigh,
      level5: roles.surfaceContainerHighest,
    },
  },
});

export const lightTheme = themeFrom(MD3LightTheme, palette.light);
export const darkTheme = themeFrom(MD3DarkTheme, palette.dark);

/** A ground and the colour of what stands on it. */
export const toneOf = (colors, tone) =>
  ({
    primary: { ground: colors.primaryContainer, ink: colors.onPrimaryContainer },
    secondary: { ground: colors.secondaryContainer, ink: colors.onSecondaryContainer },
    tertiary: { ground: colors.tertiaryContainer, ink: colors.onTertiaryContainer },
    error: { ground: colors.errorContainer, ink: colors.onErrorContainer },
  })[tone];
