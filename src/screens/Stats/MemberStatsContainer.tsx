import {useCallback, useState, type ReactElement} from 'react';
import {Divider} from '../../components/Card';
import type {MemberStats, TeamStats} from '../../services/generated/api';
import type {ScreenProps} from '../routes';
import {MemberStatsRow} from './MemberStatsRow';
import {MemberTableHeader} from './MemberTableHeader';
import {sortMembers, toggleMemberSort, type MemberSort} from './sorting';
import {TeamStatsList} from './TeamStatsList';

function getDisplayName(member: MemberStats): string {
  return member.displayName;
}

export function MemberStatsContainer({route}: ScreenProps<'MemberStats'>): ReactElement {
  const [sort, setSort] = useState<MemberSort>({key: 'shareCount', isDescending: true});
  const selectRows = useCallback(({members}: TeamStats) => sortMembers(members, sort), [sort]);
  return (
    <TeamStatsList
      title="Members"
      weekStart={route.params.weekStart}
      searchPlaceholder="Search members"
      selectRows={selectRows}
      getKey={member => member.userId}
      getSearchText={getDisplayName}
      heading={
        <>
          <MemberTableHeader sort={sort} onSort={key => setSort(toggleMemberSort(sort, key))} />
          <Divider />
        </>
      }
      renderRow={member => <MemberStatsRow member={member} />}
    />
  );
}
