import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Circle, Rect} from 'react-native-svg';
import {ListSkeleton, Skeleton} from '../../components/Skeleton';
import {createStyles, metrics, radius} from '../../theme';

/** The outline of the search field and the categories. */
export function LibrarySkeleton(): ReactElement {
  const styles = useStyles();
  return (
    <>
      <View aria-hidden style={styles.searchField}>
        <Skeleton height={metrics.controlHeight}>
          <Circle cx={28} cy={26} r={10} />
          <Rect x={48} y={19} width={130} height={14} rx={7} />
        </Skeleton>
      </View>
      <ListSkeleton />
    </>
  );
}

const useStyles = createStyles(colors => ({
  searchField: {
    marginBottom: metrics.gutter,
    borderRadius: radius.full,
    backgroundColor: colors.surface,
  },
}));
