import {useNavigation} from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type {ReactElement} from 'react';
import {SettingsGroup, SettingsRow} from '../../components/SettingsRow';
import {usePermission} from '../../hooks/usePermission';

/** For the Library. */
export function StartHereRow(): ReactElement {
  const navigation = useNavigation();
  const canEditLibrary = usePermission('editLibrary');
  return (
    <SettingsGroup>
      <SettingsRow
        icon={ListChecks}
        tone="success"
        title="Start here"
        subtitle={canEditLibrary ? 'Choose what new members see first' : "Your team's first steps"}
        onPress={() => navigation.navigate(canEditLibrary ? 'PlaybookEditor' : 'Playbook')}
      />
    </SettingsGroup>
  );
}
