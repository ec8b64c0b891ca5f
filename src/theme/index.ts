import {StyleSheet, useColorScheme, useWindowDimensions} from 'react-native';
import {darkColors, lightColors, type Colors} from './colors';
import {metrics} from './metrics';

export type {Colors, Tone} from './colors';
export {fonts, typography, type TextVariant} from './fonts';
export {metrics, radius} from './metrics';

/** In points at the default text size. */
const MIN_WIDTH_FOR_AVATARS = 340;
/** At the largest text size, a word of this length is wider than a row's text. */
const LONG_WORD_PATTERN = /[^\s-]{14}/;
const LONG_WORD_FONT_SCALE = 1.5;

export function useColors(): Colors {
  return useColorScheme() === 'dark' ? darkColors : lightColors;
}

/** Whether the user's text size is so large that side-by-side content must be stacked. */
export function useIsTextLarge(): boolean {
  return useWindowDimensions().fontScale > metrics.barFontScale;
}

/** Whether the window is wide enough, at the user's text size, for an avatar beside a name. */
export function useShowsAvatars(): boolean {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale >= MIN_WIDTH_FOR_AVATARS;
}

/** The `maxFontSizeMultiplier` that keeps a long name or address in `text` from breaking mid-word. */
export function getMaxFontScale(text: string): number {
  return LONG_WORD_PATTERN.test(text) ? LONG_WORD_FONT_SCALE : metrics.maxFontScale;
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
