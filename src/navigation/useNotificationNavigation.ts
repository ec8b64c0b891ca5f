import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {usePlatform} from '../hooks/useEnvironment';

/** Opens the share or the person of a tapped notification. Use it where those screens exist. */
export function useNotificationNavigation(): void {
  const navigation = useNavigation();
  const {notifications} = usePlatform();
  useEffect(
    () =>
      notifications.onPress(target =>
        'shareId' in target ? navigation.navigate('ShareDetail', target) : undefined,
      ),
    [navigation, notifications],
  );
}
