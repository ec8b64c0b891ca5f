import {useNavigation} from '@react-navigation/native';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type {ReactElement} from 'react';
import {SettingsGroup, SettingsRow} from '../../components/SettingsRow';
import {useListMembersQuery} from '../../services/teams/teams.api';

/** For the leader. Renders nothing once someone has joined. */
export function MemberInvitationCard(): ReactElement | null {
  const navigation = useNavigation();
  const {data: memberPage} = useListMembersQuery({});
  if (memberPage?.activeCount !== 1) {
    return null;
  }
  return (
    <SettingsGroup>
      <SettingsRow
        icon={UserPlus}
        tone="info"
        title="Invite your team"
        subtitle="Share your code or link."
        onPress={() => navigation.navigate('TeamSettings')}
      />
    </SettingsGroup>
  );
}
