import FileText from 'lucide-react-native/icons/file-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type {ReactElement} from 'react';
import {StackScreen} from '../../components/connected/AppScreen';
import {openUrl} from '../../components/openUrl';
import {ScrollBody} from '../../components/ScreenBody';
import {SettingsGroup, SettingsRow} from '../../components/SettingsRow';
import {useEnvironment} from '../../hooks/useEnvironment';
import {useAppSelector} from '../../hooks/useStore';
import {useLazyGetAccountQuery} from '../../services/session/account.api';
import {isSubscribed, selectAccount} from '../../services/session/session.slice';
import {KeyboardSettingsRow} from '../KeyboardSetup/KeyboardSettingsRow';
import {OwnFieldsRow} from '../MemberFields/OwnFields';
import {DeleteAccountRow, LeaveTeamRow, SignOutRow} from './ExitRows';
import {IdentityCard} from './IdentityCard';
import {OperatorContact} from './OperatorContact';
import {PageDetailsGroup} from './PageDetailsGroup';
import {SubscriptionGroup} from './SubscriptionGroup';
import {TeamRow} from './TeamRow';

export function ProfileContainer(): ReactElement | null {
  const {apiBaseUrl} = useEnvironment();
  const account = useAppSelector(selectAccount);
  const [fetchAccount] = useLazyGetAccountQuery();
  if (!account) {
    return null;
  }
  const {user, team, permissions, subscription} = account;
  const isOwner = permissions.includes('manageOwnership');
  // Sent links outlive a membership and a subscription, so what they show can always be removed.
  const hasPageDetails = !!(
    user.photoPath ||
    user.contactMethod ||
    (team && isSubscribed(account))
  );

  return (
    <StackScreen title="Profile">
      <ScrollBody onRefresh={() => fetchAccount()}>
        <IdentityCard user={user} />
        {hasPageDetails && <PageDetailsGroup user={user} />}
        {team && (
          <SettingsGroup>
            <TeamRow team={team} canManageMembers={permissions.includes('manageMembers')} />
            {account.memberFields.length > 0 && isSubscribed(account) && <OwnFieldsRow />}
            <KeyboardSettingsRow />
          </SettingsGroup>
        )}
        <SubscriptionGroup subscription={subscription} />
        <SettingsGroup>
          <OperatorContact />
          <SettingsRow
            icon={ShieldCheck}
            tone="neutral"
            title="Privacy Policy"
            onPress={() => openUrl(`${apiBaseUrl}/privacy`)}
          />
          <SettingsRow
            icon={FileText}
            tone="neutral"
            title="Terms of Use"
            onPress={() => openUrl(`${apiBaseUrl}/terms`)}
          />
        </SettingsGroup>
        <SettingsGroup>
          <SignOutRow />
          {team && !isOwner && <LeaveTeamRow teamName={team.name} />}
          <DeleteAccountRow ledTeamName={isOwner ? team?.name : undefined} />
        </SettingsGroup>
      </ScrollBody>
    </StackScreen>
  );
}
