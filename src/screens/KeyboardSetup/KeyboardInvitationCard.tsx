import {useNavigation} from '@react-navigation/native';
import Keyboard from 'lucide-react-native/icons/keyboard';
import type {ReactElement} from 'react';
import {SettingsGroup, SettingsRow} from '../../components/SettingsRow';
import {isKeyboardReady, useGetKeyboardStatusQuery} from '../../services/keyboard/keyboard.api';

/** Renders nothing once the keyboard is set up. */
export function KeyboardInvitationCard(): ReactElement | null {
  const navigation = useNavigation();
  const {data: status} = useGetKeyboardStatusQuery();
  if (!status || isKeyboardReady(status)) {
    return null;
  }
  return (
    <SettingsGroup>
      <SettingsRow
        icon={Keyboard}
        tone="accent"
        title={status.isEnabled ? 'Finish your keyboard' : 'Set up your keyboard'}
        subtitle="Send from any chat. It takes a minute."
        onPress={() => navigation.navigate('KeyboardSetup')}
      />
    </SettingsGroup>
  );
}
