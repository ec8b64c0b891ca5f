import {useNavigation} from '@react-navigation/native';
import {useEffect, useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {ChipTabs} from '../../components/Chip';
import {TabScreen} from '../../components/connected/AppScreen';
import {LoadFailure} from '../../components/connected/LoadFailure';
import {RefreshErrorBanner} from '../../components/connected/RefreshErrorBanner';
import {ScrollBody} from '../../components/ScreenBody';
import {useNow} from '../../hooks/useNow';
import {usePermission} from '../../hooks/usePermission.ts';
import {useGetWeekStatsQuery} from '../../services/stats/stats.api';
import {getTimeZone} from '../../utils/timeZone';
import {hasActivity} from './activityMetrics';
import {ComparisonCard} from './ComparisonCard';
import {MyWeek} from './MyWeek';
import {StatsSkeleton} from './StatsSkeleton';
import {TeamWeek} from './TeamWeek';
import {useTeamStats} from './useTeamStats';
import {WeekNavigator} from './WeekNavigator';
import {addWeeks, describeWeek, formatWeekRange, getWeekStart} from './weeks';

const SCOPES = [
  {value: 'me', label: 'Me'},
  {value: 'team', label: 'Team'},
] as const;

export function StatsContainer(): ReactElement {
  const navigation = useNavigation();
  const now = useNow();
  const canViewTeamStats = usePermission('viewTeamStats');
  const [scope, setScope] = useState<'me' | 'team'>('me');
  const [weekOffset, setWeekOffset] = useState(0);

  const showsTeam = canViewTeamStats && scope === 'team';
  const weekStart = addWeeks(getWeekStart(now), weekOffset);
  const myQuery = useGetWeekStatsQuery({timeZone: getTimeZone(), weekStart}, {skip: showsTeam});
  const teamQuery = useTeamStats(showsTeam ? weekStart : undefined);
  const {currentData: stats, error, isFetching, refetch} = showsTeam ? teamQuery : myQuery;
  const hasFailed = error !== undefined && !isFetching;

  // No event announces other members' activity, so returning to the tab refreshes it.
  useEffect(() => navigation.addListener('focus', () => refetch()), [navigation, refetch]);

  return (
    <TabScreen title="Stats">
      <ScrollBody onRefresh={refetch}>
        <View style={[styles.controls, !canViewTeamStats && styles.centeredControls]}>
          {canViewTeamStats && (
            <ChipTabs options={SCOPES} value={scope} onGradient onChange={setScope} />
          )}
          <WeekNavigator
            label={formatWeekRange(weekStart, now)}
            onPrevious={stats?.previousWeekStart ? () => setWeekOffset(weekOffset - 1) : undefined}
            onNext={weekOffset < 0 ? () => setWeekOffset(weekOffset + 1) : undefined}
          />
        </View>

        {!stats &&
          (hasFailed ? <LoadFailure error={error} onRetry={refetch} /> : <StatsSkeleton />)}
        {stats && hasFailed && <RefreshErrorBanner onRetry={refetch} />}
        {stats && [stats.totals, stats.previousTotals].some(hasActivity) && (
          <ComparisonCard
            {...describeWeek(weekStart, now)}
            totals={stats.totals}
            previousTotals={stats.previousTotals}
          />
        )}
        {!showsTeam && myQuery.currentData && (
          <MyWeek
            stats={myQuery.currentData}
            onOpenLibrary={() => navigation.navigate('Tabs', {screen: 'LibraryTab'})}
          />
        )}
        {showsTeam && teamQuery.currentData && (
          <TeamWeek
            stats={teamQuery.currentData}
            onInvite={() => navigation.navigate('TeamSettings')}
            onOpenMembers={() => navigation.navigate('MemberStats', {weekStart})}
            onOpenItems={() => navigation.navigate('ItemStats', {weekStart})}
          />
        )}
      </ScrollBody>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  centeredControls: {justifyContent: 'center'},
});
