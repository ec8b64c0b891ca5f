import Crown from 'lucide-react-native/icons/crown';
import Lock from 'lucide-react-native/icons/lock';
import Palette from 'lucide-react-native/icons/palette';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import type {ReactElement} from 'react';
import {Button} from '../../components/Button';
import {StackScreen} from '../../components/connected/AppScreen';
import {EmptyState} from '../../components/EmptyState';
import {ScrollBody} from '../../components/ScreenBody';
import {SettingsGroup, SettingsRow} from '../../components/SettingsRow';
import {useConfirmedAction} from '../../hooks/useConfirmedAction';
import {usePermission} from '../../hooks/usePermission';
import {useAppSelector} from '../../hooks/useStore';
import {useLazyGetAccountQuery} from '../../services/session/account.api';
import {isSubscribed, selectAccount} from '../../services/session/session.slice';
import {useDeleteTeamMutation, useListMembersQuery} from '../../services/teams/teams.api';
import {formatCount} from '../../utils/text';
import type {ScreenProps} from '../routes';
import {DefaultFollowUpRow} from './DefaultFollowUpRow';
import {InviteCard} from './InviteCard';
import {MemberFieldsRow, TeamLanguageRow} from './PersonalizingRows';
import {DailyGoalsRow, TeamNameRow} from './TeamDetailRows';

export function TeamSettingsContainer({
  navigation,
}: ScreenProps<'TeamSettings'>): ReactElement | null {
  const account = useAppSelector(selectAccount);
  const canManageOwnership = usePermission('manageOwnership');
  const [fetchAccount] = useLazyGetAccountQuery();
  const members = useListMembersQuery({});
  const [deleteTeam] = useDeleteTeamMutation();
  const [runDeletion, isDeleting] = useConfirmedAction();
  if (!account?.team) {
    return null;
  }
  const {team} = account;
  const memberCount = members.data?.activeCount;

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
              <SettingsRow
                icon={Palette}
                tone="warning"
                title="Your pages"
                subtitle="Buttons, logo and color"
                onPress={() => navigation.navigate('TeamPage')}
              />
              <DailyGoalsRow team={team} />
              <DefaultFollowUpRow team={team} />
              <TeamNameRow team={team} />
            </SettingsGroup>
            <SettingsGroup>
              <MemberFieldsRow />
              <TeamLanguageRow team={team} />
            </SettingsGroup>
          </>
        ) : (
          <EmptyState
            icon={Lock}
            tone="warning"
            title="Renew to manage your team"
            message="Invites and settings need a subscription. Members who have their own keep their access.">
            <Button label="See the plans" onPress={() => navigation.popTo('Renew')} />
          </EmptyState>
        )}
        {canManageOwnership && (
          <SettingsGroup>
            <SettingsRow
              icon={Crown}
              tone="warning"
              title="Hand over the team"
              subtitle="Make another member the owner"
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
        )}
      </ScrollBody>
    </StackScreen>
  );
}
