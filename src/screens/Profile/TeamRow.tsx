import {useNavigation} from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import type {ReactElement} from 'react';
import type {Team} from '../../services/generated/api';
import {SettingsRow} from '../common/SettingsRow';

export function TeamRow({team, isLeader}: {team: Team; isLeader: boolean}): ReactElement {
  const navigation = useNavigation();
  return isLeader ? (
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
