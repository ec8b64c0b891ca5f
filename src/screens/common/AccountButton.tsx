import LogOut from 'lucide-react-native/icons/log-out';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Avatar} from '../../components/Avatar';
import {useDialogs} from '../../components/DialogProvider';
import {Touchable} from '../../components/Touchable';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {signOut} from '../../services/session';
import {selectAccount} from '../../services/slices/session.slice';

export function AccountButton(): ReactElement {
  const dialogs = useDialogs();
  const dispatch = useAppDispatch();
  const displayName = useAppSelector(selectAccount)?.user.displayName ?? null;

  function openMenu(): void {
    dialogs.showMenu(displayName ?? 'Profile', [
      {label: 'Sign out', icon: LogOut, tone: 'neutral', onPress: () => dispatch(signOut())},
    ]);
  }

  return (
    <Touchable aria-label="Profile" onPress={openMenu} style={styles.button}>
      <Avatar name={displayName} size={36} tone="info" />
    </Touchable>
  );
}

const styles = StyleSheet.create({button: {padding: 4}});
