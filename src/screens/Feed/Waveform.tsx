import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {useColors} from '../../theme';
import {resampleLevels} from './levels';

const HEIGHT = 28;
const BAR_WIDTH = 3;
const BAR_SPACING = 5.5;
const MIN_LINE_LENGTH = 1;

interface Props {
  /** Loudness over time, each from 0 to 1. */
  levels: number[];
  /** The part that is highlighted, from 0 to 1. */
  progress: number;
}

/** Draws as many bars as fit its width. */
export function Waveform({levels, progress}: Props): ReactElement {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const bars = resampleLevels(levels, Math.floor(width / BAR_SPACING)).map((level, index) => {
    const length = Math.max(MIN_LINE_LENGTH, level * (HEIGHT - BAR_WIDTH));
    return `M${(index + 0.5) * BAR_SPACING} ${(HEIGHT - length) / 2}v${length}`;
  });
  const highlightedCount = Math.round(progress * bars.length);
  const stroke = {strokeWidth: BAR_WIDTH, strokeLinecap: 'round'} as const;
  return (
    <View
      aria-hidden
      style={styles.box}
      onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}>
      <Svg width={width} height={HEIGHT} style={StyleSheet.absoluteFill}>
        <Path d={bars.slice(0, highlightedCount).join('')} stroke={colors.link} {...stroke} />
        <Path
          d={bars.slice(highlightedCount).join('')}
          stroke={colors.textMuted}
          strokeOpacity={0.55}
          {...stroke}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({box: {height: HEIGHT, pointerEvents: 'none'}});
