import TrendingUp from 'lucide-react-native/icons/trending-up';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Badge} from '../../components/Badge';
import {Card} from '../../components/Card';
import {ProgressBar} from '../../components/ProgressBar';
import {Text} from '../../components/Text';
import type {VersionResult} from '../../services/generated/api';
import {formatCount, formatNumber} from '../../utils/text';

function describeResult({shareCount, openedCount, conversionCount}: VersionResult): string {
  if (shareCount === 0) {
    return 'Not sent yet';
  }
  const opens = `${formatNumber(openedCount)} of ${formatNumber(shareCount)}`;
  const conversions = formatCount(conversionCount, 'conversion').replace(' ', '\u00a0');
  return `${opens} opened · ${conversions}`;
}

function BestBadge(): ReactElement {
  return <Badge label="Works best" tone="success" icon={TrendingUp} />;
}

/** One line for the version that the user is looking at. */
export function SelectedVersionResult({result}: {result: VersionResult}): ReactElement {
  return (
    <View style={styles.line}>
      {result.isBest && <BestBadge />}
      <Text variant="caption" color="textMuted">
        {describeResult(result)}
      </Text>
    </View>
  );
}

export function VersionResultsCard({results}: {results: VersionResult[]}): ReactElement {
  return (
    <Card title="Results across your team">
      {results.map(result => {
        const openPercent = (100 * result.openedCount) / Math.max(result.shareCount, 1);
        return (
          <View key={result.versionId} style={styles.result}>
            <View style={styles.line}>
              <Text variant="label">{result.label}</Text>
              {result.isBest && <BestBadge />}
            </View>
            <ProgressBar label={`${result.label} open rate`} percent={openPercent} />
            <Text variant="caption" color="textMuted">
              {describeResult(result)}
            </Text>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  line: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8},
  result: {gap: 6},
});
