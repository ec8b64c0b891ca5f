import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import {useState, type ReactElement, type ReactNode} from 'react';
import {TabScreen} from '../../components/connected/AppScreen';
import {LoadFailure} from '../../components/connected/LoadFailure';
import {RefreshErrorBanner} from '../../components/connected/RefreshErrorBanner';
import {IconButton} from '../../components/IconButton';
import {PagingFooter} from '../../components/PagingFooter';
import {ListBody} from '../../components/ScreenBody';
import {SearchField} from '../../components/SearchField';
import {ListSkeleton} from '../../components/Skeleton';
import {useNow} from '../../hooks/useNow';
import {useGetShareSummaryQuery} from '../../services/shares/shares.api';
import {PeopleView} from '../People/PeopleView';
import type {TabRoutes} from '../routes';
import {EmptyShares} from './EmptyShares';
import {FilterChips} from './FilterChips';
import {QueuedShares} from './QueuedShares';
import {ShareListRow} from './ShareListRow';
import {UnconfirmedSharesBanner} from './UnconfirmedSharesBanner';
import {useShareList} from './useShareList';
import {ViewSwitch} from './ViewSwitch';

type Props = BottomTabScreenProps<TabRoutes, 'SharesTab'>;

function ShareListView({
  navigation,
  route,
  viewSwitch,
}: Props & {viewSwitch: ReactNode}): ReactElement {
  const now = useNow();
  const filter = route.params?.filter ?? 'all';
  // Undefined while the search field is closed.
  const [searchText, setSearchText] = useState<string>();
  const {search, rows: shares, error, ...list} = useShareList(filter, searchText ?? '');
  const {data: summary, refetch: refetchSummary} = useGetShareSummaryQuery();
  const isSearchOpen = searchText !== undefined;
  const refreshList = (): Promise<unknown> => Promise.all([list.refreshList(), refetchSummary()]);

  function renderPlaceholder(): ReactElement {
    if (shares) {
      return (
        <EmptyShares
          filter={filter}
          search={search}
          onOpenLibrary={() => navigation.navigate('LibraryTab')}
        />
      );
    }
    return error ? <LoadFailure error={error} onRetry={refreshList} /> : <ListSkeleton round />;
  }

  return (
    <TabScreen
      title="Shares"
      actions={
        <IconButton
          icon={isSearchOpen ? X : Search}
          label={isSearchOpen ? 'Close search' : 'Search shares'}
          color="onBrand"
          onPress={() => setSearchText(isSearchOpen ? undefined : '')}
        />
      }>
      <ListBody
        // Opening the search returns to the top, where its field is.
        key={String(isSearchOpen)}
        data={shares}
        onRefresh={refreshList}
        onEndReached={list.loadNextPage}
        ListHeaderComponent={
          <>
            {isSearchOpen ? (
              <SearchField
                placeholder="Search by name"
                value={searchText}
                onChangeText={setSearchText}
                autoFocus
              />
            ) : (
              viewSwitch
            )}
            <FilterChips
              filter={filter}
              needsFollowUpCount={summary?.needsFollowUpCount ?? 0}
              onChange={value => navigation.setParams({filter: value})}
            />
            <QueuedShares />
            <UnconfirmedSharesBanner />
            {shares && error !== undefined && <RefreshErrorBanner onRetry={refreshList} />}
          </>
        }
        ListEmptyComponent={renderPlaceholder()}
        ListFooterComponent={
          !list.hasNextPage ? null : (
            <PagingFooter
              subject="Older shares"
              hasFailed={list.hasNextPageFailed}
              onRetry={list.loadNextPage}
            />
          )
        }
        renderItem={({item: share, index}) => (
          <ShareListRow
            share={share}
            previousCreatedAt={shares?.[index - 1]?.createdAt}
            nextCreatedAt={shares?.[index + 1]?.createdAt}
            now={now}
          />
        )}
      />
    </TabScreen>
  );
}

export function SharesContainer(props: Props): ReactElement {
  const view = props.route.params?.view ?? 'shares';
  const viewSwitch = (
    <ViewSwitch value={view} onChange={value => props.navigation.setParams({view: value})} />
  );
  return view === 'people' ? (
    <PeopleView viewSwitch={viewSwitch} />
  ) : (
    <ShareListView {...props} viewSwitch={viewSwitch} />
  );
}
