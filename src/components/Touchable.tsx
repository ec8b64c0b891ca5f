import type {ReactElement} from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {metrics} from '../theme';
import {ignoreDoubleTap} from './ignoreDoubleTap';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** Takes both taps of a double tap. For a control that users tap in a series, such as a stepper. */
  repeatable?: boolean;
}

/** The base of every control: a button role, the pressed and disabled looks, one press a double tap. */
export function Touchable({style, repeatable, onPress, ...props}: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      style={({pressed}) => [
        style,
        pressed && styles.pressed,
        props.disabled && !props['aria-busy'] && styles.disabled,
      ]}
      onPress={onPress && !repeatable ? ignoreDoubleTap(onPress) : onPress}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: {opacity: metrics.pressedOpacity},
  disabled: {opacity: metrics.disabledOpacity},
});
