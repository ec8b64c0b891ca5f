import {useId, type ReactElement} from 'react';
import {StyleSheet, View, type DimensionValue} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {useColors} from '../theme';

const STOP_OFFSETS = [0.2, 0.52, 0.8, 1];

/** The blue backdrop at the top of a screen, which fades into the background. */
export function Gradient({height}: {height: DimensionValue}): ReactElement {
  const colors = useColors();
  const gradientId = useId();
  return (
    <View aria-hidden style={[styles.backdrop, {height}]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            {[...colors.gradient, colors.background].map((color, index) => (
              <Stop key={color} offset={STOP_OFFSETS[index]} stopColor={color} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: {position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none'},
});
