import Send from 'lucide-react-native/icons/send';
import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {Button} from '../../components/Button';
import {CardSegment} from '../../components/Card';
import {Chip, ChipRow} from '../../components/Chip';
import {EmptyState, ErrorState} from '../../components/EmptyState';
import {ListBody} from '../../components/ScreenBody';
import {ListSkeleton} from '../../components/Skeleton';
import {Text} from '../../components/Text';
import {useNow} from '../../hooks/useNow';
import {getErrorMessage} from '../../services/problem';
import {useListSharePagesInfiniteQuery, type ShareListArguments} from '../../services/shares.api';
import {formatClockTime, formatDay, formatTimeAgo} from '../../utils/time';
import {TabScreen} from '../common/AppScreen';
import {ShareRow} from '../common/ShareRow';

const FILTERS = [
  {filter: 'all', label: 'All'},
  {filter: 'opened', label: 'Opened'},
  {filter: 'needs_follow_up', label: 'Needs follow-up'},
] as const;

export function SharesContainer(): ReactElement {
  const navigation = useNavigation();
  const now = useNow();
  const [filter, setFilter] = useState<ShareListArguments['filter']>('all');
  const {currentData, error, isFetching, refetch, fetchNextPage, hasNextPage} =
    useListSharePagesInfiniteQuery({filter});
  const shares = currentData?.pages.flatMap(page => page.shares) ?? [];
  const days = shares.map(share => formatDay(share.createdAt, now));

  function renderPlaceholder(): ReactElement {
    if (!currentData) {
      return error && !isFetching ? (
        <ErrorState message={getErrorMessage(error)} onRetry={refetch} />
      ) : (
        <ListSkeleton />
      );
    }
    return (
      <EmptyState
        icon={Send}
        title="No shares yet"
        message="Send something from your library and you'll see here when it's opened.">
        <Button
          label="Open the library"
          onPress={() => navigation.navigate('Tabs', {screen: 'LibraryTab'})}
        />
      </EmptyState>
    );
  }

  return (
    <TabScreen title="Shares">
      <ListBody
        data={shares}
        onRefresh={refetch}
        onEndReached={() => hasNextPage && fetchNextPage()}
        ListHeaderComponent={
          <ChipRow>
            {FILTERS.map(option => (
              <Chip
                key={option.filter}
                label={option.label}
                selected={option.filter === filter}
                onGradient
                onPress={() => setFilter(option.filter)}
              />
            ))}
          </ChipRow>
        }
        ListEmptyComponent={renderPlaceholder()}
        renderItem={({item: share, index}) => (
          <CardSegment
            isFirst={days[index] !== days[index - 1]}
            isLast={days[index] !== days[index + 1]}
            heading={
              <Text variant="captionStrong" color="textMuted" role="heading">
                {days[index]}
              </Text>
            }>
            <ShareRow
              share={share}
              subtitle={share.item?.title ?? 'Item removed'}
              note={
                days[index] === 'Today'
                  ? formatTimeAgo(share.createdAt, now)
                  : formatClockTime(share.createdAt)
              }
            />
          </CardSegment>
        )}
      />
    </TabScreen>
  );
}
