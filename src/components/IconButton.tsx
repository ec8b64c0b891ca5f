import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {metrics, radius, useColors} from '../theme';
import {Touchable, type TouchableProps} from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  /** `onBrand` in the header. */
  color?: 'textMuted' | 'link' | 'onBrand' | 'favorite';
  filled?: boolean;
}

export function IconButton({
  icon: Icon,
  label,
  color = 'textMuted',
  filled,
  style,
  ...props
}: Props): ReactElement {
  const iconColor = useColors()[color];
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...props}>
      <Icon size={22} color={iconColor} fill={filled ? iconColor : 'none'} />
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
