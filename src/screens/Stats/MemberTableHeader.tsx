import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View, type ViewStyle} from 'react-native';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {metrics, useColors} from '../../theme';
import {activityMetrics} from './activityMetrics';
import {COUNT_COLUMN_WIDTH} from './MemberStatsRow';
import type {MemberSort} from './sorting';

interface Props {
  sort?: MemberSort;
  /** Makes the column headers pressable. */
  onSort?: (key: MemberSort['key']) => void;
}

/** The columns are too narrow for words, so they show icons under a legend. */
export function MemberTableHeader({sort, onSort}: Props): ReactElement {
  const colors = useColors();
  const SortArrow = sort?.isDescending ? ArrowDown : ArrowUp;

  function renderColumn(
    key: MemberSort['key'],
    label: string,
    style: ViewStyle,
    content: ReactNode,
  ): ReactElement {
    if (!onSort) {
      return (
        <View key={key} aria-hidden style={[styles.column, style]}>
          {content}
        </View>
      );
    }
    const isSorted = sort?.key === key;
    const direction = sort?.isDescending ? 'descending' : 'ascending';
    return (
      <Touchable
        key={key}
        aria-label={`Sort by ${label.toLowerCase()}${isSorted ? `, now ${direction}` : ''}`}
        style={[styles.column, style]}
        onPress={() => onSort(key)}>
        {content}
        {isSorted && <SortArrow size={14} color={colors.link} />}
      </Touchable>
    );
  }

  return (
    <View>
      <View aria-hidden style={styles.legend}>
        {activityMetrics.map(({key, label, icon: Icon}) => (
          <View key={key} style={styles.legendEntry}>
            <Icon size={14} color={colors.textMuted} />
            <Text variant="caption" color="textMuted" maxFontSizeMultiplier={metrics.barFontScale}>
              {label}
            </Text>
          </View>
        ))}
      </View>
      <View style={styles.columns}>
        {renderColumn(
          'displayName',
          'Name',
          styles.nameColumn,
          <Text variant="captionStrong" color={sort?.key === 'displayName' ? 'link' : 'textMuted'}>
            Name
          </Text>,
        )}
        {activityMetrics.map(({key, label, icon: Icon}) =>
          renderColumn(
            key,
            label,
            styles.countColumn,
            <Icon size={18} color={sort?.key === key ? colors.link : colors.textMuted} />,
          ),
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {paddingTop: 4, flexDirection: 'row', flexWrap: 'wrap', columnGap: 10},
  legendEntry: {flexDirection: 'row', alignItems: 'center', gap: 3},
  columns: {flexDirection: 'row'},
  column: {minHeight: metrics.touchTarget, flexDirection: 'row', alignItems: 'center', gap: 1},
  nameColumn: {flex: 1},
  countColumn: {width: COUNT_COLUMN_WIDTH, flexDirection: 'row-reverse'},
});
