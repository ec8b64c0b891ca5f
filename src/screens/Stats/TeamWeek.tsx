import Users from 'lucide-react-native/icons/users';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {RowsCard} from '../../components/RowsCard';
import {Text} from '../../components/Text';
import type {TeamStats} from '../../services/generated/api';
import {describeTimeZone} from '../../utils/timeZone';
import {ExportStatsButton} from '../Export/ExportStatsButton';
import {hasActivity} from './activityMetrics';
import {DayChart} from './DayChart';
import {ItemStatsRow} from './ItemStatsRow';
import {MemberStatsRow} from './MemberStatsRow';
import {MemberTableHeader} from './MemberTableHeader';
import {PREVIEW_ROW_COUNT} from './useTeamStats';
import {describeEmptyWeek} from './weeks';

interface Props {
  stats: TeamStats;
  onInvite: () => void;
  onOpenMembers: () => void;
  onOpenItems: () => void;
}

export function TeamWeek({stats, onInvite, onOpenMembers, onOpenItems}: Props): ReactElement {
  const {days, today, totals, members, items} = stats;
  const isOnlyMember = stats.activeMemberCount === 1;
  return (
    <>
      {hasActivity(totals) ? (
        <DayChart title="Team shares by day" days={days} metric="shareCount" today={today} />
      ) : (
        <EmptyState
          icon={Users}
          title={describeEmptyWeek(stats)}
          message={
            isOnlyMember
              ? 'Invite your team and point them to something worth sharing. Their results show up here.'
              : "Your team's shares, follow-ups and conversions show up here, day by day."
          }>
          {isOnlyMember && <Button label="Invite members" onPress={onInvite} />}
        </EmptyState>
      )}
      {members.length > 0 && (
        <RowsCard
          title="Members"
          link={{label: 'See all', 'aria-label': 'See all members', onPress: onOpenMembers}}>
          <MemberTableHeader />
          {members.map(member => (
            <MemberStatsRow key={member.userId} member={member} />
          ))}
        </RowsCard>
      )}
      {items.length > 0 && (
        <RowsCard
          title="Most shared"
          link={{label: 'See all', 'aria-label': 'See all items', onPress: onOpenItems}}>
          {items.slice(0, PREVIEW_ROW_COUNT).map(item => (
            <ItemStatsRow key={item.itemId ?? 'removed'} item={item} weekStart={stats.weekStart} />
          ))}
        </RowsCard>
      )}
      <ExportStatsButton weekStart={stats.weekStart} />
      <Card style={styles.note}>
        <Text variant="caption" color="textMuted" centered>
          {`Everyone's days are counted in ${describeTimeZone(stats.timeZone)}.`}
        </Text>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({note: {paddingVertical: 12}});
