import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {TabScreen} from '../../components/connected/AppScreen';
import {LoadFailure} from '../../components/connected/LoadFailure';
import {RefreshErrorBanner} from '../../components/connected/RefreshErrorBanner';
import {Logo} from '../../components/Logo';
import {ScrollBody} from '../../components/ScreenBody';
import {ListSkeleton} from '../../components/Skeleton';
import {useNow} from '../../hooks/useNow';
import {usePermission} from '../../hooks/usePermission.ts';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {refreshFeed} from '../../services/feed/feedSync';
import {selectAccount} from '../../services/session/session.slice';
import {useGetShareSummaryQuery} from '../../services/shares/shares.api';
import {refreshShares} from '../../services/shares/shareSync';
import {useGetSuggestionsQuery} from '../../services/suggestions/suggestions.api';
import {refreshTeam} from '../../services/teams/teamSync';
import {TeamCard} from '../Coaching/TeamCard';
import {LatestPostCard} from '../Feed/LatestPostCard';
import {KeyboardInvitationCard} from '../KeyboardSetup/KeyboardInvitationCard';
import {MissingFieldsCard} from '../MemberFields/OwnFields';
import {StartHereCard} from '../Playbook/StartHereCard';
import {MemberInvitationCard} from '../TeamSettings/MemberInvitationCard';
import {FollowUpsCard} from './FollowUpsCard';
import {GoalsCard, GoalsSkeleton} from './GoalsCard';
import {NotificationPrompt} from './NotificationPrompt';
import {RecentOpensCard} from './RecentOpensCard';
import {useTodayStats} from './useTodayStats';

export function HomeContainer(): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const now = useNow();
  const teamName = useAppSelector(state => selectAccount(state)?.team?.name);
  const canManageMembers = usePermission('manageMembers');
  const canViewTeamStats = usePermission('viewTeamStats');
  const today = useTodayStats(now);
  const summary = useGetShareSummaryQuery();
  const suggestions = useGetSuggestionsQuery();
  const error = [today, summary, suggestions].find(
    query => query.error && !query.isFetching,
  )?.error;
  const isLoaded = Boolean(today.stats && summary.data);
  const hasShared = Boolean(today.stats?.shareCount || summary.data?.recentOpens.length);
  const refreshHome = (): Promise<unknown> =>
    Promise.all([dispatch(refreshShares()), dispatch(refreshFeed()), dispatch(refreshTeam())]);

  function renderGoals(): ReactElement {
    if (today.stats && summary.data) {
      return <GoalsCard stats={today.stats} />;
    }
    return error ? <LoadFailure error={error} onRetry={refreshHome} /> : <GoalsSkeleton />;
  }

  function renderActivity(): ReactElement | null {
    if (!today.stats || !summary.data) {
      return error ? null : <ListSkeleton round rowCount={3} />;
    }
    return (
      <>
        {canManageMembers && <MemberInvitationCard />}
        <StartHereCard>
          <MissingFieldsCard />
          <KeyboardInvitationCard />
        </StartHereCard>
        <RecentOpensCard
          shares={summary.data.recentOpens}
          now={now}
          onSeeAll={() =>
            navigation.navigate('Tabs', {
              screen: 'SharesTab',
              params: {filter: 'opened', view: 'shares'},
            })
          }
          onOpenLibrary={() => navigation.navigate('Tabs', {screen: 'LibraryTab'})}
        />
      </>
    );
  }

  return (
    <TabScreen
      title={teamName ?? 'Home'}
      leading={
        <View style={styles.logo}>
          <Logo size={30} />
        </View>
      }>
      <ScrollBody onRefresh={refreshHome}>
        {isLoaded && error !== undefined && <RefreshErrorBanner onRetry={refreshHome} />}
        {renderGoals()}
        {canViewTeamStats && (isLoaded || !error) && <TeamCard />}
        {/* These are stored on the phone, so they stay while the rest loads or fails. */}
        <FollowUpsCard followUps={suggestions.data?.followUps ?? []} />
        {renderActivity()}
        <LatestPostCard />
        {hasShared && <NotificationPrompt dismissible />}
      </ScrollBody>
    </TabScreen>
  );
}

const styles = StyleSheet.create({logo: {paddingLeft: 12, paddingRight: 8}});
