import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {Rect} from 'react-native-svg';
import {Skeleton} from '../../components/Skeleton';
import {radius, useColors} from '../../theme';

const LINE_WIDTHS = ['100%', '100%', '72%', '100%', '100%', '45%'];

/** Fills the viewer's frame until the media URL is known. */
export function MediaSkeleton({isVideo}: {isVideo: boolean}): ReactElement {
  const colors = useColors();
  // The video player shows the same indicator until its first frame.
  return isVideo ? (
    <ActivityIndicator
      aria-label="Loading"
      size="large"
      color={colors.onBrand}
      style={styles.indicator}
    />
  ) : (
    <View style={styles.page}>
      <Skeleton height={356}>
        <Rect width="60%" height={22} rx={11} />
        <Rect y={42} width="100%" height={140} rx={radius.tile} />
        {LINE_WIDTHS.map((width, index) => (
          <Rect key={index} y={206 + 26 * index} width={width} height={12} rx={6} />
        ))}
      </Skeleton>
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: {flex: 1},
  page: {flex: 1, padding: 28},
});
