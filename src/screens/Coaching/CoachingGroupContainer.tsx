import type {ReactElement} from 'react';
import {Banner} from '../../components/Banner';
import {StackScreen} from '../../components/connected/AppScreen';
import {PagedMemberList, selectMembers} from '../../components/connected/PagedMemberList';
import {EmptyState} from '../../components/EmptyState';
import {useNow} from '../../hooks/useNow';
import {usePagedList} from '../../hooks/usePagedList';
import {useListGroupPagesInfiniteQuery} from '../../services/teams/coaching.api';
import type {ScreenProps} from '../routes';
import {MemberRow} from '../TeamSettings/MemberRow';
import {coachingGroups, describeLastShare} from './coachingGroups';

export function CoachingGroupContainer({
  navigation,
  route,
}: ScreenProps<'CoachingGroup'>): ReactElement {
  const {group} = route.params;
  const now = useNow();
  const list = usePagedList(useListGroupPagesInfiniteQuery({group}), selectMembers);
  const {title, icon, advice, emptyMessage} = coachingGroups[group];
  return (
    <StackScreen title={title}>
      <PagedMemberList
        list={list}
        header={list.rows?.length !== 0 && <Banner tone="info" icon={icon} message={advice} />}
        emptyState={
          <EmptyState icon={icon} tone="neutral" title="Nobody right now" message={emptyMessage} />
        }
        renderMember={member => (
          <MemberRow
            member={member}
            detail={member.lastSharedAt ? describeLastShare(member.lastSharedAt, now) : undefined}
            onPress={() => navigation.navigate('MemberDetail', {userId: member.userId})}
          />
        )}
      />
    </StackScreen>
  );
}
