import {useId, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {useColors} from '../theme';

const FADE_HEIGHT = 180;

/**
 * The blue backdrop at the top of a screen. White text has enough contrast in its first
 * `solidHeight` points, below which it fades into the background.
 */
export function Gradient({solidHeight}: {solidHeight: number}): ReactElement {
  const colors = useColors();
  const gradientId = useId();
  const height = solidHeight + FADE_HEIGHT;
  const stopPositions = [0.4 * solidHeight, solidHeight, solidHeight + 0.6 * FADE_HEIGHT, height];
  return (
    <View aria-hidden style={[styles.backdrop, {height}]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            {[...colors.gradient, colors.background].map((color, index) => (
              <Stop
                key={color}
                offset={(stopPositions[index] ?? height) / height}
                stopColor={color}
              />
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
