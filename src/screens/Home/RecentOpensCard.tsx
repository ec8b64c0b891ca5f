import Eye from 'lucide-react-native/icons/eye';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {RowsCard} from '../../components/RowsCard';
import {SettingsRow} from '../../components/SettingsRow';
import type {Share} from '../../services/generated/api';
import {formatTimeAgo, lowerCaseRelativeTime} from '../../utils/time';
import {getItemTitle, ShareRow} from '../Shares/ShareRow';

/** "Opened 5 min ago", "Opened yesterday", "Opened Friday". */
function describeOpen(share: Share, now: number): string {
  const timeAgo = formatTimeAgo(share.lastOpenedAt ?? share.createdAt, now);
  return `Opened ${lowerCaseRelativeTime(timeAgo)}`;
}

interface Props {
  shares: Share[];
  now: number;
  onSeeAll: () => void;
  onOpenLibrary: () => void;
}

export function RecentOpensCard({shares, now, onSeeAll, onOpenLibrary}: Props): ReactElement {
  if (shares.length === 0) {
    return (
      <Card style={styles.emptyCard}>
        <SettingsRow
          icon={Eye}
          tone="info"
          title="No opens yet"
          subtitle="Send a link, and see here when it's opened."
        />
        <Button label="Open the library" onPress={onOpenLibrary} />
      </Card>
    );
  }
  return (
    <RowsCard title="Recent opens" link={{label: 'See all', onPress: onSeeAll}}>
      {shares.map(share => (
        <ShareRow
          key={share.id}
          share={share}
          subtitle={describeOpen(share, now)}
          note={getItemTitle(share)}
          showsConversion
        />
      ))}
    </RowsCard>
  );
}

const styles = StyleSheet.create({emptyCard: {gap: 4, paddingTop: 8}});
