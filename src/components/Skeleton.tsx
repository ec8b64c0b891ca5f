import {Fragment, type ReactElement, type ReactNode} from 'react';
import ContentLoader, {Rect} from 'react-content-loader/native';
import {View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {radius, useColors} from '../theme';
import {Card} from './Card';

const ROW_HEIGHT = 68;

/** Shimmers over `children`, which are SVG shapes in the outline of the loading content. */
export function Skeleton({height, children}: {height: number; children: ReactNode}): ReactElement {
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  return (
    <View accessible role="progressbar" aria-label="Loading">
      <ContentLoader
        width="100%"
        height={height}
        animate={!isMotionReduced}
        backgroundColor={colors.border}
        foregroundColor={colors.surfaceMuted}>
        {children}
      </ContentLoader>
    </View>
  );
}

export function ListSkeleton({rowCount = 5}: {rowCount?: number}): ReactElement {
  const offsets = Array.from({length: rowCount}, (_, index) => index * ROW_HEIGHT);
  return (
    <Card>
      <Skeleton height={rowCount * ROW_HEIGHT - 24}>
        {offsets.map(offset => (
          <Fragment key={offset}>
            <Rect y={offset} width={44} height={44} rx={radius.tile} />
            <Rect x={56} y={offset + 6} width={160} height={14} rx={7} />
            <Rect x={56} y={offset + 28} width={96} height={10} rx={5} />
          </Fragment>
        ))}
      </Skeleton>
    </Card>
  );
}
