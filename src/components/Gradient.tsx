import {memo, useId, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {useColors} from '../theme';

interface Props {
  /** White text has enough contrast down to this height. */
  solidHeight: number;
  fadeHeight?: number;
}

/** The blue backdrop at the top of a screen, which fades into the background. */
export const Gradient = memo(function GradientView({
  solidHeight,
  fadeHeight = 180,
}: Props): ReactElement {
  const colors = useColors();
  const gradientId = useId();
  const height = solidHeight + fadeHeight;
  const stopPositions = [0.4 * solidHeight, solidHeight, solidHeight + 0.6 * fadeHeight, height];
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
});

const styles = StyleSheet.create({
  backdrop: {position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none'},
});
