import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {metrics, radius, useColors, type Tone} from '../theme';
import {Touchable, type TouchableProps} from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  /** `onBrand` in the header. */
  color?: 'textMuted' | 'link' | 'onBrand';
  /** Fills the icon, and takes precedence over `color`. */
  fillTone?: Tone;
}

export function IconButton({
  icon: Icon,
  label,
  color = 'textMuted',
  fillTone,
  style,
  ...props
}: Props): ReactElement {
  const colors = useColors();
  const fillColor = fillTone && colors.tones[fillTone].text;
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...props}>
      <Icon size={22} color={fillColor ?? colors[color]} fill={fillColor ?? 'none'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: metrics.touchTarget,
    height: metrics.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
});
