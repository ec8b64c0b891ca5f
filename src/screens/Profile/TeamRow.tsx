import {useNavigation} from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import type {ReactElement} from 'react';
import {SettingsRow} from '../../components/SettingsRow';
import type {Team} from '../../services/generated/api';

export function TeamRow({
  team,
  canManageMembers,
}: {
  team: Team;
  canManageMembers: boolean;
}): ReactElement {
  const navigation = useNavigation();
  return canManageMembers ? (
    <SettingsRow
      icon={Users}
      tone="info"
      title="Team settings"
      subtitle="Invites, members and goals"
      onPress={() => navigation.navigate('TeamSettings')}
    />
  ) : (
    <SettingsRow icon={Users} tone="info" title={team.name} subtitle="You're a member" />
  );
}
