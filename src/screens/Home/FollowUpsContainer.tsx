import PartyPopper from 'lucide-react-native/icons/party-popper';
import type {ReactElement} from 'react';
import {CardSegment} from '../../components/Card';
import {StackScreen} from '../../components/connected/AppScreen';
import {RefreshErrorBanner} from '../../components/connected/RefreshErrorBanner';
import {EmptyState} from '../../components/EmptyState';
import {ListBody} from '../../components/ScreenBody';
import {useNow} from '../../hooks/useNow';
import {useGetSuggestionsQuery} from '../../services/suggestions/suggestions.api';
import {FollowUpRow} from './FollowUpRow';
import {useFollowUpRows} from './useFollowUpRows';

/** The whole of Home's "Follow up next", which has loaded before this screen can open. */
export function FollowUpsContainer(): ReactElement {
  const now = useNow();
  const {data, error, isFetching, refetch} = useGetSuggestionsQuery();
  const rows = useFollowUpRows(data?.followUps ?? []);
  return (
    <StackScreen title="Follow up next">
      <ListBody
        data={rows}
        onRefresh={refetch}
        ListHeaderComponent={error && !isFetching ? <RefreshErrorBanner onRetry={refetch} /> : null}
        ListEmptyComponent={
          <EmptyState
            icon={PartyPopper}
            tone="success"
            title="You're all caught up"
            message="People appear here when they open or tap what you sent, or when a reminder is due."
          />
        }
        renderItem={({item: row, index}) => (
          <CardSegment isFirst={index === 0} isLast={index === rows.length - 1}>
            <FollowUpRow row={row} now={now} />
          </CardSegment>
        )}
      />
    </StackScreen>
  );
}
