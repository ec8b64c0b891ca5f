import {useState, type ReactElement, type ReactNode} from 'react';
import {PagedMemberList, selectMembers} from '../../components/connected/PagedMemberList';
import {NoSearchResults} from '../../components/NoSearchResults';
import {SearchField} from '../../components/SearchField';
import {useNameSearch} from '../../hooks/useNameSearch';
import {usePagedList} from '../../hooks/usePagedList';
import type {Member, MemberPage} from '../../services/generated/api';
import {useListMemberPagesInfiniteQuery} from '../../services/teams/teams.api';

interface Props {
  filter: {status: Member['status']; role?: Member['role']};
  /** Shown below the search field. `page` holds the team's counts once they are loaded. */
  renderHeader: (page: MemberPage | undefined) => ReactNode;
  renderMember: (member: Member) => ReactElement;
  /** Shown if there is no search and nobody but the owner is listed. */
  emptyState: ReactElement;
}

/** A searchable list that loads the team a page at a time. */
export function MemberList({filter, renderHeader, renderMember, emptyState}: Props): ReactElement {
  const [searchText, setSearchText] = useState('');
  const search = useNameSearch(searchText);
  const query = useListMemberPagesInfiniteQuery({...filter, search});
  const list = usePagedList(query, selectMembers);
  const isEmpty = search === '' && list.rows?.every(member => member.isOwner);
  return (
    <PagedMemberList
      list={isEmpty ? {...list, rows: []} : list}
      header={
        <>
          <SearchField
            placeholder="Search by name"
            value={searchText}
            onChangeText={setSearchText}
          />
          {renderHeader(query.data?.pages[0])}
        </>
      }
      emptyState={
        isEmpty ? (
          emptyState
        ) : (
          <NoSearchResults advice="Check the spelling, or try part of the name." />
        )
      }
      renderMember={renderMember}
    />
  );
}
