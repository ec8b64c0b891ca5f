import Crown from 'lucide-react-native/icons/crown';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import type {ReactElement} from 'react';
import {Banner} from '../../components/Banner';
import {ScrollBody} from '../../components/ScreenBody';
import {useAppSelector} from '../../hooks/useStore';
import {useLazyGetAccountQuery} from '../../services/account.api';
import {isSubscribed, selectAccount} from '../../services/slices/session.slice';
import {useDeleteTeamMutation, useListMemberPagesInfiniteQuery} from '../../services/teams.api';
import {formatCount} from '../../utils/text';
import {StackScreen} from '../common/AppScreen';
import {SettingsGroup, SettingsRow} from '../common/SettingsRow';
import {useConfirmedAction} from '../common/useConfirmedAction';
import type {ScreenProps} from '../routes';
import {InviteCard} from './InviteCard';
import {DailyGoalsRow, TeamNameRow} from './TeamDetailRows';

export function TeamSettingsContainer({
  navigation,
}: ScreenProps<'TeamSettings'>): ReactElement | null {
  const account = useAppSelector(selectAccount);
  const [fetchAccount] = useLazyGetAccountQuery();
  const members = useListMemberPagesInfiniteQuery({status: 'active', search: ''});
  const [deleteTeam] = useDeleteTeamMutation();
  const [runDeletion, isDeleting] = useConfirmedAction();
  if (!account?.team) {
    return null;
  }
  const {team} = account;
  const memberCount = members.data?.pages[0]?.activeCount;

  function confirmDeletion(): Promise<void> {
    return runDeletion({
      title: `Delete ${team.name}?`,
      message:
        "Its library, files and feed are deleted for everyone, and links already sent will say “Item removed”. This can't be undone.\n\nStore subscriptions continue until each person cancels.",
      confirmLabel: 'Delete the team',
      perform: () => deleteTeam().unwrap(),
    });
  }

  return (
    <StackScreen title="Team settings">
      <ScrollBody onRefresh={() => Promise.all([fetchAccount(), members.refetch()])}>
        {isSubscribed(account) ? (
          <>
            <InviteCard team={team} />
            <SettingsGroup>
              <SettingsRow
                icon={Users}
                tone="info"
                title="Members"
                subtitle={
                  memberCount === undefined
                    ? "See who's on the team"
                    : formatCount(memberCount, 'person', 'people')
                }
                onPress={() => navigation.navigate('Members')}
              />
              <DailyGoalsRow team={team} />
              <TeamNameRow team={team} />
            </SettingsGroup>
          </>
        ) : (
          <Banner
            tone="warning"
            message="Renew your subscription to invite members and change settings. Your members still have access."
          />
        )}
        <SettingsGroup>
          <SettingsRow
            icon={Crown}
            tone="warning"
            title="Hand over the team"
            subtitle="Make another member the leader"
            onPress={() => navigation.navigate('TransferTeam')}
          />
          <SettingsRow
            icon={Trash}
            tone="danger"
            title="Delete team"
            trailing={null}
            busy={isDeleting}
            onPress={confirmDeletion}
          />
        </SettingsGroup>
      </ScrollBody>
    </StackScreen>
  );
}
