import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Logo} from '../../components/Logo';
import {ScrollBody} from '../../components/ScreenBody';
import {ListSkeleton} from '../../components/Skeleton';
import {useNow} from '../../hooks/useNow';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {refreshFeed} from '../../services/feedSync';
import {useGetShareSummaryQuery} from '../../services/shares.api';
import {refreshShares} from '../../services/shareSync';
import {selectAccount, selectIsLeader} from '../../services/slices/session.slice';
import {useGetSuggestionsQuery} from '../../services/suggestions.api';
import {TabScreen} from '../common/AppScreen';
import {LoadFailure} from '../common/LoadFailure';
import {NotificationPrompt} from '../common/NotificationPrompt';
import {RefreshErrorBanner} from '../common/RefreshErrorBanner';
import {LatestPostCard} from '../Feed/LatestPostCard';
import {KeyboardInvitationCard} from '../KeyboardSetup/KeyboardInvitationCard';
import {MemberInvitationCard} from '../TeamSettings/MemberInvitationCard';
import {FollowUpsCard} from './FollowUpsCard';
import {GoalsCard, GoalsSkeleton} from './GoalsCard';
import {RecentOpensCard} from './RecentOpensCard';
import {useTodayStats} from './useTodayStats';

export function HomeContainer(): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const now = useNow();
  const account = useAppSelector(selectAccount);
  const isLeader = useAppSelector(selectIsLeader);
  const today = useTodayStats(now);
  const summary = useGetShareSummaryQuery();
  const suggestions = useGetSuggestionsQuery();
  const hasShared = Boolean(today.stats?.shareCount || summary.data?.recentOpens.length);
  const refreshHome = (): Promise<unknown> =>
    Promise.all([dispatch(refreshShares()), dispatch(refreshFeed())]);

  function renderContent(): ReactElement {
    const error = [today, summary, suggestions].find(
      query => query.error && !query.isFetching,
    )?.error;
    if (!today.stats || !summary.data) {
      return error ? (
        <LoadFailure error={error} onRetry={refreshHome} />
      ) : (
        <>
          <GoalsSkeleton />
          <ListSkeleton round rowCount={3} />
        </>
      );
    }
    return (
      <>
        {error !== undefined && <RefreshErrorBanner onRetry={refreshHome} />}
        <GoalsCard stats={today.stats} displayName={account?.user.displayName ?? ''} />
        {isLeader && <MemberInvitationCard />}
        <KeyboardInvitationCard />
        <FollowUpsCard followUps={suggestions.data?.followUps ?? []} />
        <RecentOpensCard
          shares={summary.data.recentOpens}
          now={now}
          onSeeAll={() =>
            navigation.navigate('Tabs', {screen: 'SharesTab', params: {filter: 'opened'}})
          }
          onOpenLibrary={() => navigation.navigate('Tabs', {screen: 'LibraryTab'})}
        />
      </>
    );
  }

  return (
    <TabScreen
      title={account?.team?.name ?? 'Home'}
      leading={
        <View style={styles.logo}>
          <Logo size={30} />
        </View>
      }>
      <ScrollBody onRefresh={refreshHome}>
        {renderContent()}
        <LatestPostCard />
        {hasShared && <NotificationPrompt dismissible />}
      </ScrollBody>
    </TabScreen>
  );
}

const styles = StyleSheet.create({logo: {paddingLeft: 12, paddingRight: 8}});
