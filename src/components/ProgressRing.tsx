import {useEffect, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, {Circle} from 'react-native-svg';
import {createStyles, useColors} from '../theme';
import {Card} from './Card';
import {Text} from './Text';

const SIZE = 116;
const CENTER = SIZE / 2;
const STROKE_WIDTH = 9;
const ARC_RADIUS = CENTER - 6 - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * ARC_RADIUS;
const CARD_OVERLAP = 66;
const MAX_FONT_SCALE = 1.15;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface Props {
  /** From 0 to 100. */
  percent: number;
  color: string;
  value: number;
  /** Shown small after `value`, such as "/5". */
  suffix?: string;
  caption: string;
  /** Screen readers announce `label` and `valueText` in place of the texts in the ring. */
  label: string;
  valueText: string;
}

export function ProgressRing({
  percent,
  color,
  value,
  suffix,
  caption,
  label,
  valueText,
}: Props): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const drawnPercent = useSharedValue(0);
  useEffect(() => {
    // `withTiming` jumps to the end if the user has turned on reduced motion.
    drawnPercent.value = withTiming(percent, {duration: 700, easing: Easing.out(Easing.cubic)});
  }, [drawnPercent, percent]);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - drawnPercent.value / 100),
  }));
  const circle = {cx: CENTER, cy: CENTER, r: ARC_RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none'};
  const valueTextLength = `${value}${suffix ?? ''}`.length;

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      aria-valuetext={valueText}
      style={styles.ring}>
      <Svg width={SIZE} height={SIZE} style={styles.arc}>
        <Circle {...circle} stroke={colors.border} />
        <AnimatedCircle
          {...circle}
          stroke={color}
          strokeLinecap={percent > 0 ? 'round' : 'butt'}
          strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
          animatedProps={animatedProps}
        />
      </Svg>
      <Text
        variant={valueTextLength > 5 ? 'heading' : 'title'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.value}>
        {value}
        <Text
          variant="control"
          color="textMuted"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.value}>
          {suffix}
        </Text>
      </Text>
      <Text variant="caption" color="textMuted" allowFontScaling={false}>
        {caption}
      </Text>
    </View>
  );
}

/** The outline of a ring whose value is loading. */
export function RingPlaceholder(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.ring}>
      <View style={styles.track} />
    </View>
  );
}

/** A card with `rings` overlapping its top edge. */
export function RingCard({rings, children}: {rings: ReactNode; children: ReactNode}): ReactElement {
  const styles = useStyles();
  return (
    <View>
      <View style={styles.rings}>{rings}</View>
      <Card style={styles.card}>{children}</Card>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  ring: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CENTER,
    backgroundColor: colors.surface,
    boxShadow: `0 6px 16px ${colors.shadow}`,
  },
  arc: {position: 'absolute', transform: [{rotate: '-90deg'}]},
  value: {lineHeight: 28},
  track: {
    width: 2 * ARC_RADIUS + STROKE_WIDTH,
    height: 2 * ARC_RADIUS + STROKE_WIDTH,
    borderRadius: CENTER,
    borderWidth: STROKE_WIDTH,
    borderColor: colors.border,
  },
  rings: {zIndex: 1, flexDirection: 'row', justifyContent: 'center', gap: 20},
  card: {marginTop: -CARD_OVERLAP, paddingTop: CARD_OVERLAP + 8, paddingBottom: 14},
}));
