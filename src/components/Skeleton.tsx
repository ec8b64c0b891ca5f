import {Fragment, type ReactElement, type ReactNode} from 'react';
import Animated, {useReducedMotion, type CSSAnimationProperties} from 'react-native-reanimated';
import Svg, {G, Rect} from 'react-native-svg';
import {radius, useColors} from '../theme';
import {Card} from './Card';

const ROW_HEIGHT = 68;

const PULSE_ANIMATION: CSSAnimationProperties = {
  animationName: {to: {opacity: 0.45}},
  animationDuration: '800ms',
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-in-out',
};

/** Pulses `children`, which are react-native-svg shapes in the outline of the loading content. */
export function Skeleton({height, children}: {height: number; children: ReactNode}): ReactElement {
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={isMotionReduced ? undefined : PULSE_ANIMATION}>
      <Svg width="100%" height={height}>
        <G fill={colors.border}>{children}</G>
      </Svg>
    </Animated.View>
  );
}

interface ListSkeletonProps {
  rowCount?: number;
  /** For rows that start with an avatar. */
  round?: boolean;
}

export function ListSkeleton({rowCount = 5, round}: ListSkeletonProps): ReactElement {
  const offsets = Array.from({length: rowCount}, (_, index) => index * ROW_HEIGHT);
  return (
    <Card>
      <Skeleton height={rowCount * ROW_HEIGHT - 24}>
        {offsets.map(offset => (
          <Fragment key={offset}>
            <Rect y={offset} width={44} height={44} rx={round ? 22 : radius.tile} />
            <Rect x={56} y={offset + 6} width={160} height={14} rx={7} />
            <Rect x={56} y={offset + 28} width={96} height={10} rx={5} />
          </Fragment>
        ))}
      </Skeleton>
    </Card>
  );
}
