import type {ReactElement, ReactNode} from 'react';
import type {PagedList} from '../../hooks/usePagedList';
import {getErrorMessage} from '../../services/problem';
import {CardSegment} from '../Card';
import {ErrorState} from '../EmptyState';
import {PagingFooter} from '../PagingFooter';
import {ListBody} from '../ScreenBody';
import {ListSkeleton} from '../Skeleton';
import {RefreshErrorBanner} from './RefreshErrorBanner';

interface Props<Member> {
  list: PagedList<Member>;
  /** Shown above the card, in every state. */
  header: ReactNode;
  /** Shown in the card, above the first row. */
  heading?: ReactNode;
  emptyState: ReactElement;
  renderMember: (member: Member) => ReactElement;
}

/** One card of members that loads a page at a time, with its loading, empty and error states. */
export function PagedMemberList<Member extends {userId: string}>({
  list,
  header,
  heading,
  emptyState,
  renderMember,
}: Props<Member>): ReactElement {
  const {rows, error, refreshList} = list;
  // A member whose rank changes between two requests can be on both pages.
  const members = [...new Map(rows?.map(member => [member.userId, member])).values()];

  function renderPlaceholder(): ReactElement {
    if (rows) {
      return emptyState;
    }
    return error ? (
      <ErrorState message={getErrorMessage(error)} onRetry={refreshList} />
    ) : (
      <ListSkeleton round />
    );
  }

  return (
    <ListBody
      data={members}
      keyExtractor={member => member.userId}
      onRefresh={refreshList}
      onEndReached={list.hasNextPageFailed ? undefined : list.loadNextPage}
      ListHeaderComponent={
        <>
          {header}
          {rows && error !== undefined && <RefreshErrorBanner onRetry={refreshList} />}
        </>
      }
      ListEmptyComponent={renderPlaceholder()}
      ListFooterComponent={
        list.hasNextPage ? (
          <PagingFooter
            subject="More members"
            hasFailed={list.hasNextPageFailed}
            onRetry={list.loadNextPage}
          />
        ) : null
      }
      renderItem={({item: member, index}) => (
        <CardSegment isFirst={index === 0} isLast={index === members.length - 1} heading={heading}>
          {renderMember(member)}
        </CardSegment>
      )}
    />
  );
}

export function selectMembers<Member>(page: {members: Member[]}): Member[] {
  return page.members;
}
