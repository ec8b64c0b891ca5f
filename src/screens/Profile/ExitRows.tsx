import {useNavigation} from '@react-navigation/native';
import DoorOpen from 'lucide-react-native/icons/door-open';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import type {ReactElement} from 'react';
import {SettingsRow} from '../../components/SettingsRow';
import {useConfirmedAction} from '../../hooks/useConfirmedAction';
import {useAppDispatch} from '../../hooks/useStore';
import {deleteAccount, signOut} from '../../services/session/session';
import {useLeaveTeamMutation} from '../../services/teams/teams.api';

export function SignOutRow(): ReactElement {
  const dispatch = useAppDispatch();
  const [runAction, isRunning] = useConfirmedAction();
  return (
    <SettingsRow
      icon={LogOut}
      tone="neutral"
      title="Sign out"
      trailing={null}
      busy={isRunning}
      onPress={() =>
        runAction({
          title: 'Sign out of Pitchkey?',
          message:
            'The saved library, and any shares still waiting for a connection, are cleared from this phone.',
          confirmLabel: 'Yes, sign out',
          destructive: false,
          perform: () => dispatch(signOut()),
        })
      }
    />
  );
}

export function LeaveTeamRow({teamName}: {teamName: string}): ReactElement {
  const [leaveTeam] = useLeaveTeamMutation();
  const [runAction, isRunning] = useConfirmedAction();
  return (
    <SettingsRow
      icon={DoorOpen}
      tone="danger"
      title="Leave team"
      trailing={null}
      busy={isRunning}
      onPress={() =>
        runAction({
          title: `Leave ${teamName}?`,
          message:
            "You'll lose its library and feed. Links you already sent keep working. Leaving doesn't cancel a store subscription.",
          confirmLabel: 'Leave the team',
          perform: () => leaveTeam().unwrap(),
        })
      }
    />
  );
}

/** `ledTeamName` is set for a leader, who must hand over or delete that team first. */
export function DeleteAccountRow({ledTeamName}: {ledTeamName?: string}): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [runAction, isRunning] = useConfirmedAction();

  async function offerTeamSettings(): Promise<void> {
    await runAction({
      title: 'Your team needs a leader',
      message: `Hand ${ledTeamName} over to a member, or delete it. Then you can delete your account.`,
      confirmLabel: 'Open team settings',
      destructive: false,
      perform: () => navigation.navigate('TeamSettings'),
    });
  }

  function confirmDeletion(): Promise<void> {
    return runAction({
      title: 'Delete your account?',
      message:
        "Your name, email, photo, links, contacts and posts are erased at once. This can't be undone.\n\nThe store keeps billing you until you cancel there.",
      confirmLabel: 'Delete my account',
      perform: () => dispatch(deleteAccount()),
      successMessage: 'Your account was deleted.',
    });
  }

  return (
    <SettingsRow
      icon={Trash}
      tone="danger"
      title="Delete account"
      trailing={null}
      busy={isRunning}
      onPress={ledTeamName === undefined ? confirmDeletion : offerTeamSettings}
    />
  );
}
