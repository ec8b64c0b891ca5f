import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Avatar} from '../../components/Avatar';
import {Touchable} from '../../components/Touchable';
import {useAppSelector} from '../../hooks/useStore';
import {selectAccount} from '../../services/slices/session.slice';

export function AccountButton(): ReactElement {
  const navigation = useNavigation();
  const displayName = useAppSelector(selectAccount)?.user.displayName ?? null;
  return (
    <Touchable
      aria-label="Profile"
      onPress={() => navigation.navigate('Profile')}
      style={styles.button}>
      <Avatar name={displayName} size={36} tone="info" />
    </Touchable>
  );
}

const styles = StyleSheet.create({button: {padding: 4}});
