import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../components/Card';
import {IconTile} from '../../components/IconTile';
import {Text} from '../../components/Text';
import type {ItemRetention} from '../../services/generated/api';
import {formatNumber} from '../../utils/text';
import {itemTypes} from '../Library/itemTypes';
import type {FileItemType} from '../Library/itemTypes';
import {retentionTexts} from './describeRetention';

interface Props {
  title: string;
  weekRange: string;
  retention: ItemRetention;
  type: FileItemType;
}

function Figure({count, label}: {count: number; label: string}): ReactElement {
  return (
    <View accessible style={styles.figure}>
      <Text variant="headline">{formatNumber(count)}</Text>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
    </View>
  );
}

export function RetentionSummary({title, weekRange, retention, type}: Props): ReactElement {
  const {icon, tone} = itemTypes[type];
  const {viewersLabel, finishersLabel} = retentionTexts[type];
  return (
    <Card>
      <View style={styles.heading}>
        <IconTile icon={icon} tone={tone} size={48} />
        <View style={styles.titles}>
          <Text variant="heading" role="heading">
            {title}
          </Text>
          <Text variant="caption" color="textMuted">{`Links sent ${weekRange}`}</Text>
        </View>
      </View>
      {retention.viewerCount > 0 && (
        <View style={styles.figures}>
          <Figure count={retention.viewerCount} label={viewersLabel} />
          <Figure count={retention.viewerCounts.at(-1) ?? 0} label={finishersLabel} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: {flexDirection: 'row', alignItems: 'center', gap: 12},
  titles: {flex: 1},
  figures: {flexDirection: 'row', gap: 12},
  figure: {flex: 1},
});
