import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Badge} from '../../components/Badge';
import {Card} from '../../components/Card';
import {ProgressBar} from '../../components/ProgressBar';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import type {Item, VersionResult} from '../../services/generated/api';
import {useGetItemResultsQuery} from '../../services/suggestions/suggestions.api';
import {metrics, useColors} from '../../theme';
import {formatCount, formatNumber} from '../../utils/text';

function describeResult(result: VersionResult): string {
  const {shareCount, openedCount, clickedCount, conversionCount} = result;
  if (shareCount === 0) {
    return 'Not sent yet';
  }
  const total = formatNumber(shareCount);
  return [
    `${formatNumber(openedCount)} of ${total} opened`,
    `${formatNumber(clickedCount)} of ${total} tapped`,
    formatCount(conversionCount, 'conversion'),
  ]
    .map(figure => figure.replaceAll(' ', '\u00a0'))
    .join(' · ');
}

function ResultRow({result}: {result: VersionResult}): ReactElement {
  const openPercent = (100 * result.openedCount) / Math.max(result.shareCount, 1);
  return (
    <View style={styles.result}>
      <View style={styles.line}>
        <Text variant="label">{result.label}</Text>
        {result.isBest && <Badge label="Works best" tone="success" icon={TrendingUp} />}
      </View>
      <ProgressBar label={`${result.label} open rate`} percent={openPercent} />
      <Text variant="caption" color="textMuted">
        {describeResult(result)}
      </Text>
    </View>
  );
}

/** How each version did, collapsed to one line. Absent until the team has shared the item. */
export function VersionResultsCard({item}: {item: Item}): ReactElement | null {
  const colors = useColors();
  const [isExpanded, setIsExpanded] = useState(false);
  // Other members' shares invalidate nothing on this phone.
  const {currentData} = useGetItemResultsQuery(item.id, {refetchOnMountOrArgChange: true});
  // The item may have been edited since the results were fetched.
  const results = item.versions.flatMap(({id, label}) => {
    const result = currentData?.versions.find(({versionId}) => versionId === id);
    return result ? {...result, label} : [];
  });
  const shareCount = results.reduce((sum, result) => sum + result.shareCount, 0);
  if (shareCount === 0) {
    return null;
  }
  const bestLabel = results.find(result => result.isBest)?.label;
  const Chevron = isExpanded ? ChevronUp : ChevronDown;

  return (
    <Card style={styles.card}>
      <Touchable
        aria-expanded={isExpanded}
        style={styles.header}
        onPress={() => setIsExpanded(!isExpanded)}>
        <View style={styles.titles}>
          <Text variant="label">Results across your team</Text>
          <Text variant="caption" color="textMuted">
            {formatCount(shareCount, 'share') + (bestLabel ? ` · “${bestLabel}” works best` : '')}
          </Text>
        </View>
        <Chevron size={20} color={colors.textMuted} />
      </Touchable>
      {isExpanded && results.map(result => <ResultRow key={result.versionId} result={result} />)}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingVertical: 12},
  header: {minHeight: metrics.touchTarget, flexDirection: 'row', alignItems: 'center', gap: 12},
  titles: {flex: 1},
  line: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8},
  result: {gap: 6, paddingBottom: 4},
});
