import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useAppSelector} from '../../hooks/useStore';
import {selectAccount} from '../../services/session/session.slice';
import {Avatar} from '../Avatar';
import {Touchable} from '../Touchable';

export function AccountButton(): ReactElement {
  const navigation = useNavigation();
  const user = useAppSelector(selectAccount)?.user;
  return (
    <Touchable
      aria-label="Profile"
      onPress={() => navigation.navigate('Profile')}
      style={styles.button}>
      <Avatar name={user?.displayName ?? null} photoPath={user?.photoPath} size={36} tone="info" />
    </Touchable>
  );
}

const styles = StyleSheet.create({button: {padding: 4}});
