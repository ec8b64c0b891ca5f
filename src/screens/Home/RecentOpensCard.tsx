import Eye from 'lucide-react-native/icons/eye';
import type {ReactElement} from 'react';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {RowsCard} from '../../components/RowsCard';
import type {Share} from '../../services/generated/api';
import {formatTimeAgo} from '../../utils/time';
import {getItemTitle, ShareRow} from '../common/ShareRow';

/** "Opened 5 min ago", "Opened yesterday", "Opened Friday". */
function describeOpen(share: Share, now: number): string {
  const timeAgo = formatTimeAgo(share.lastOpenedAt ?? share.createdAt, now);
  return `Opened ${timeAgo.replace(/^(Just now|Yesterday)$/, text => text.toLowerCase())}`;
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
      <EmptyState
        icon={Eye}
        title="No opens yet"
        message="When someone opens a link you sent, you'll see it here right away.">
        <Button label="Open the library" onPress={onOpenLibrary} />
      </EmptyState>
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
