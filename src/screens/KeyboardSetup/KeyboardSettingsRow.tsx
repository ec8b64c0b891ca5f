import {useNavigation} from '@react-navigation/native';
import Keyboard from 'lucide-react-native/icons/keyboard';
import type {ReactElement} from 'react';
import {SettingsRow} from '../../components/SettingsRow';
import {useGetKeyboardStatusQuery} from '../../services/keyboard/keyboard.api';
import {describeStatus} from './guides';

export function KeyboardSettingsRow(): ReactElement {
  const navigation = useNavigation();
  const {data: status} = useGetKeyboardStatusQuery(undefined, {refetchOnMountOrArgChange: true});
  return (
    <SettingsRow
      icon={Keyboard}
      tone="accent"
      title="Pitchkey keyboard"
      subtitle={status && describeStatus(status).label}
      onPress={() => navigation.navigate('KeyboardSetup')}
    />
  );
}
