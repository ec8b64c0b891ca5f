import {useState, type ReactElement} from 'react';
import {Divider} from '../../components/Card';
import {StackScreen} from '../../components/connected/AppScreen';
import {PagedMemberList, selectMembers} from '../../components/connected/PagedMemberList';
import {NoSearchResults} from '../../components/NoSearchResults';
import {SearchField} from '../../components/SearchField';
import {useNameSearch} from '../../hooks/useNameSearch';
import {useNow} from '../../hooks/useNow';
import {usePagedList} from '../../hooks/usePagedList';
import {useListMemberStatsPagesInfiniteQuery} from '../../services/stats/stats.api';
import {getTimeZone} from '../../utils/timeZone';
import type {ScreenProps} from '../routes';
import {MemberStatsRow} from './MemberStatsRow';
import {MemberTableHeader} from './MemberTableHeader';
import {toggleMemberSort, type MemberSort} from './sorting';
import {formatWeekRange} from './weeks';

export function MemberStatsContainer({route}: ScreenProps<'MemberStats'>): ReactElement {
  const {weekStart} = route.params;
  const now = useNow();
  const [sort, setSort] = useState<MemberSort>({key: 'shareCount', isDescending: true});
  const [searchText, setSearchText] = useState('');
  const query = useListMemberStatsPagesInfiniteQuery({
    timeZone: getTimeZone(),
    weekStart,
    search: useNameSearch(searchText),
    sort: sort.key,
    direction: sort.isDescending ? 'descending' : 'ascending',
  });
  // The previous rows stay while the next load, so that the pressed header does not disappear.
  const currentData = query.isFetching ? query.data : query.currentData;
  const list = usePagedList({...query, currentData}, selectMembers);
  return (
    <StackScreen title={`Members · ${formatWeekRange(weekStart, now)}`}>
      <PagedMemberList
        list={list}
        header={
          <SearchField
            placeholder="Search members"
            value={searchText}
            onChangeText={setSearchText}
          />
        }
        heading={
          <>
            <MemberTableHeader sort={sort} onSort={key => setSort(toggleMemberSort(sort, key))} />
            <Divider />
          </>
        }
        emptyState={<NoSearchResults advice="Check the spelling, or try part of the name." />}
        renderMember={member => <MemberStatsRow member={member} />}
      />
    </StackScreen>
  );
}
