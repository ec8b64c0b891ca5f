import Users from 'lucide-react-native/icons/users';
import {Fragment, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {Card, Divider} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import type {TeamStats} from '../../services/generated/api';
import {ExportStatsButton} from '../Import/ExportStatsButton';
import {hasActivity} from './activityMetrics';
import {DayChart} from './DayChart';
import {ItemStatsRow} from './ItemStatsRow';
import {MemberStatsRow} from './MemberStatsRow';
import {MemberTableHeader} from './MemberTableHeader';

const PREVIEW_ROW_COUNT = 5;

interface PreviewCardProps {
  title: string;
  seeAllLabel: string;
  onSeeAll: () => void;
  children: ReactNode;
}

function PreviewCard({title, seeAllLabel, onSeeAll, children}: PreviewCardProps): ReactElement {
  return (
    <Card
      title={title}
      style={styles.card}
      accessory={
        <Button
          label="See all"
          aria-label={seeAllLabel}
          variant="plain"
          style={styles.seeAll}
          onPress={onSeeAll}
        />
      }>
      <View>{children}</View>
    </Card>
  );
}

interface Props {
  stats: TeamStats;
  onOpenMembers: () => void;
  onOpenItems: () => void;
}

export function TeamWeek({stats, onOpenMembers, onOpenItems}: Props): ReactElement {
  const {days, today, totals, members, items} = stats;
  return (
    <>
      {hasActivity(totals) ? (
        <DayChart title="Team shares by day" days={days} metric="shareCount" today={today} />
      ) : (
        <EmptyState
          icon={Users}
          title="A quiet week"
          message="Invite your team and point them to something worth sharing. Their results show up here."
        />
      )}
      <PreviewCard title="Members" seeAllLabel="See all members" onSeeAll={onOpenMembers}>
        <MemberTableHeader />
        {members.slice(0, PREVIEW_ROW_COUNT).map(member => (
          <Fragment key={member.userId}>
            <Divider />
            <MemberStatsRow member={member} />
          </Fragment>
        ))}
      </PreviewCard>
      {items.length > 0 && (
        <PreviewCard title="Most shared" seeAllLabel="See all items" onSeeAll={onOpenItems}>
          {items.slice(0, PREVIEW_ROW_COUNT).map((item, index) => (
            <Fragment key={item.itemId}>
              {index > 0 && <Divider />}
              <ItemStatsRow item={item} />
            </Fragment>
          ))}
        </PreviewCard>
      )}
      <ExportStatsButton weekStart={stats.weekStart} />
    </>
  );
}

const styles = StyleSheet.create({
  card: {gap: 0, paddingVertical: 10},
  seeAll: {marginRight: -16},
});
