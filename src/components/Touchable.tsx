import type {ReactElement} from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {metrics} from '../theme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button role, and the pressed and disabled looks. */
export function Touchable({style, ...props}: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      style={({pressed}) => [
        style,
        pressed && styles.pressed,
        props.disabled && !props['aria-busy'] && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: {opacity: metrics.pressedOpacity},
  disabled: {opacity: metrics.disabledOpacity},
});
