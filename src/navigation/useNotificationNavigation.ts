import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {usePlatform} from '../hooks/useEnvironment';

/** Opens Share Detail when a notification is tapped. Use it where that screen exists. */
export function useNotificationNavigation(): void {
  const navigation = useNavigation();
  const {notifications} = usePlatform();
  useEffect(
    () => notifications.onPress(shareId => navigation.navigate('ShareDetail', {shareId})),
    [navigation, notifications],
  );
}
