import Users from 'lucide-react-native/icons/users';
import type {ReactElement} from 'react';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {RowsCard} from '../../components/RowsCard';
import type {TeamStats} from '../../services/generated/api';
import {ExportStatsButton} from '../Export/ExportStatsButton';
import {hasActivity} from './activityMetrics';
import {DayChart} from './DayChart';
import {ItemStatsRow} from './ItemStatsRow';
import {MemberStatsRow} from './MemberStatsRow';
import {MemberTableHeader} from './MemberTableHeader';

const PREVIEW_ROW_COUNT = 5;

interface Props {
  stats: TeamStats;
  onInvite: () => void;
  onOpenMembers: () => void;
  onOpenItems: () => void;
}

export function TeamWeek({stats, onInvite, onOpenMembers, onOpenItems}: Props): ReactElement {
  const {days, today, totals, members, items} = stats;
  return (
    <>
      {hasActivity(totals) ? (
        <DayChart title="Team shares by day" days={days} metric="shareCount" today={today} />
      ) : (
        <EmptyState
          icon={Users}
          title="A quiet week"
          message="Invite your team and point them to something worth sharing. Their results show up here.">
          <Button label="Invite members" onPress={onInvite} />
        </EmptyState>
      )}
      <RowsCard
        title="Members"
        link={{label: 'See all', 'aria-label': 'See all members', onPress: onOpenMembers}}>
        <MemberTableHeader />
        {members.slice(0, PREVIEW_ROW_COUNT).map(member => (
          <MemberStatsRow key={member.userId} member={member} />
        ))}
      </RowsCard>
      {items.length > 0 && (
        <RowsCard
          title="Most shared"
          link={{label: 'See all', 'aria-label': 'See all items', onPress: onOpenItems}}>
          {items.slice(0, PREVIEW_ROW_COUNT).map(item => (
            <ItemStatsRow key={item.itemId ?? 'removed'} item={item} />
          ))}
        </RowsCard>
      )}
      <ExportStatsButton weekStart={stats.weekStart} />
    </>
  );
}
