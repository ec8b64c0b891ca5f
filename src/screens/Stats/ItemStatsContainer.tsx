import {useDeferredValue, useMemo, useState, type ReactElement} from 'react';
import {CardSegment} from '../../components/Card';
import {ChipTabs} from '../../components/Chip';
import {StackScreen} from '../../components/connected/AppScreen';
import {LoadFailure} from '../../components/connected/LoadFailure';
import {RefreshErrorBanner} from '../../components/connected/RefreshErrorBanner';
import {NoSearchResults} from '../../components/NoSearchResults';
import {ListBody} from '../../components/ScreenBody';
import {SearchField} from '../../components/SearchField';
import {ListSkeleton} from '../../components/Skeleton';
import {useNow} from '../../hooks/useNow';
import {normalizeSearchText} from '../../utils/search';
import type {ScreenProps} from '../routes';
import {ItemStatsRow} from './ItemStatsRow';
import {sortItems, type ItemSortKey} from './sorting';
import {useTeamStats} from './useTeamStats';
import {formatWeekRange} from './weeks';

const SORT_OPTIONS: {value: ItemSortKey; label: string}[] = [
  {value: 'shareCount', label: 'Most shared'},
  {value: 'openRatePct', label: 'Open rate'},
  {value: 'clickRatePct', label: 'Tap rate'},
  {value: 'watchRatePct', label: 'Watch rate'},
];

export function ItemStatsContainer({route}: ScreenProps<'ItemStats'>): ReactElement {
  const {weekStart} = route.params;
  const now = useNow();
  const [sortKey, setSortKey] = useState<ItemSortKey>('shareCount');
  const [searchText, setSearchText] = useState('');
  const searchWords = normalizeSearchText(useDeferredValue(searchText)).split(/\s+/);
  const {currentData: stats, error, isFetching, refetch} = useTeamStats(weekStart);
  const hasFailed = error !== undefined && !isFetching;
  const entries = useMemo(
    () =>
      sortItems(stats?.items ?? [], sortKey).map(item => ({
        item,
        searchKey: normalizeSearchText(item.title),
      })),
    [sortKey, stats],
  );
  const items = entries
    .filter(({searchKey}) => searchWords.every(word => searchKey.includes(word)))
    .map(({item}) => item);

  function renderPlaceholder(): ReactElement {
    if (stats) {
      return <NoSearchResults advice="Check the spelling, or try fewer words." />;
    }
    return hasFailed ? <LoadFailure error={error} onRetry={refetch} /> : <ListSkeleton />;
  }

  return (
    <StackScreen title={`Items · ${formatWeekRange(weekStart, now)}`}>
      <ListBody
        data={items}
        keyExtractor={item => item.itemId ?? 'removed'}
        onRefresh={refetch}
        ListHeaderComponent={
          <>
            <SearchField
              placeholder="Search items"
              value={searchText}
              onChangeText={setSearchText}
            />
            <ChipTabs options={SORT_OPTIONS} value={sortKey} onGradient onChange={setSortKey} />
            {stats && hasFailed && <RefreshErrorBanner onRetry={refetch} />}
          </>
        }
        ListEmptyComponent={renderPlaceholder()}
        renderItem={({item, index}) => (
          <CardSegment isFirst={index === 0} isLast={index === items.length - 1}>
            <ItemStatsRow item={item} weekStart={weekStart} />
          </CardSegment>
        )}
      />
    </StackScreen>
  );
}
