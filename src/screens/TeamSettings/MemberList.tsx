import {useState, type ReactElement, type ReactNode} from 'react';
import {CardSegment} from '../../components/Card';
import {RefreshErrorBanner} from '../../components/connected/RefreshErrorBanner';
import {ErrorState} from '../../components/EmptyState';
import {NoSearchResults} from '../../components/NoSearchResults';
import {PagingFooter} from '../../components/PagingFooter';
import {ListBody} from '../../components/ScreenBody';
import {SearchField} from '../../components/SearchField';
import {ListSkeleton} from '../../components/Skeleton';
import {useNameSearch} from '../../hooks/useNameSearch';
import type {Member, MemberPage} from '../../services/generated/api';
import {getErrorMessage} from '../../services/problem';
import {useListMemberPagesInfiniteQuery} from '../../services/teams/teams.api';

interface Props {
  status: Member['status'];
  /** Shown below the search field. `page` holds the team's counts once they are loaded. */
  renderHeader: (page: MemberPage | undefined) => ReactNode;
  renderMember: (member: Member) => ReactElement;
  /** Shown if there is no search and nobody but the leader is listed. */
  emptyState: ReactElement;
}

/** A searchable list that loads the team a page at a time. */
export function MemberList({status, renderHeader, renderMember, emptyState}: Props): ReactElement {
  const [searchText, setSearchText] = useState('');
  const search = useNameSearch(searchText);
  const {data, currentData, error, isFetching, refetch, fetchNextPage, hasNextPage} =
    useListMemberPagesInfiniteQuery({status, search});
  const members = currentData?.pages.flatMap(page => page.members) ?? [];
  const isEmpty = search === '' && members.every(member => member.role === 'leader');
  const errorMessage = error && !isFetching ? getErrorMessage(error) : undefined;

  function renderPlaceholder(): ReactElement {
    if (!currentData) {
      return errorMessage ? (
        <ErrorState message={errorMessage} onRetry={refetch} />
      ) : (
        <ListSkeleton round />
      );
    }
    return isEmpty ? (
      emptyState
    ) : (
      <NoSearchResults advice="Check the spelling, or try part of the name." />
    );
  }

  return (
    <ListBody
      data={isEmpty ? [] : members}
      keyExtractor={member => member.userId}
      onRefresh={refetch}
      onEndReached={() => hasNextPage && !error && fetchNextPage()}
      ListHeaderComponent={
        <>
          <SearchField
            placeholder="Search by name"
            value={searchText}
            onChangeText={setSearchText}
          />
          {renderHeader(data?.pages[0])}
          {currentData && errorMessage !== undefined && <RefreshErrorBanner onRetry={refetch} />}
        </>
      }
      ListEmptyComponent={renderPlaceholder()}
      ListFooterComponent={
        hasNextPage ? (
          <PagingFooter
            subject="More members"
            hasFailed={errorMessage !== undefined}
            onRetry={fetchNextPage}
          />
        ) : null
      }
      renderItem={({item: member, index}) => (
        <CardSegment isFirst={index === 0} isLast={index === members.length - 1}>
          {renderMember(member)}
        </CardSegment>
      )}
    />
  );
}
