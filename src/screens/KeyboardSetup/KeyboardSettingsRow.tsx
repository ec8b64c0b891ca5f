import {useNavigation} from '@react-navigation/native';
import Keyboard from 'lucide-react-native/icons/keyboard';
import type {ReactElement} from 'react';
import {useGetKeyboardStatusQuery} from '../../services/keyboard.api';
import {SettingsRow} from '../common/SettingsRow';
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
