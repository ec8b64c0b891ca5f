import {StyleSheet, useColorScheme, useWindowDimensions} from 'react-native';
import {darkColors, lightColors, type Colors} from './colors';
import {metrics} from './metrics';

export type {Colors, Tone} from './colors';
export {fonts, typography, type TextVariant} from './fonts';
export {metrics, radius} from './metrics';

export function useColors(): Colors {
  return useColorScheme() === 'dark' ? darkColors : lightColors;
}

/** Whether the user's text size is so large that side-by-side content must be stacked. */
export function useIsTextLarge(): boolean {
  return useWindowDimensions().fontScale > metrics.barFontScale;
}

/** Builds a style sheet for each theme once, and returns a hook that selects the current one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightColors));
  const darkStyles = StyleSheet.create(buildStyles(darkColors));
  return function useStyles() {
    return useColorScheme() === 'dark' ? darkStyles : lightStyles;
  };
}
