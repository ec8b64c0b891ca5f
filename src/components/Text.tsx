import type {ReactElement} from 'react';
import {Text as NativeText, StyleSheet, type TextProps} from 'react-native';
import {metrics, typography, useColors, type TextVariant, type Tone} from '../theme';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: 'text' | 'textMuted' | 'link' | 'onBrand';
  /** Takes precedence over `color`. */
  tone?: Tone;
  centered?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  tone,
  centered,
  style,
  ...props
}: Props): ReactElement {
  const colors = useColors();
  const colorStyle = {color: tone ? colors.tones[tone].text : colors[color]};
  return (
    <NativeText
      maxFontSizeMultiplier={metrics.maxFontScale}
      style={[styles.text, typography[variant], colorStyle, centered && styles.centered, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  text: {flexShrink: 1, minWidth: 0, includeFontPadding: false},
  centered: {textAlign: 'center'},
});
