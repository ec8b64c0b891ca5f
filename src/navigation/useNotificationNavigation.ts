import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {usePlatform} from '../hooks/useEnvironment';

/** Opens the share, the person or the post of a tapped notification. Use it where those screens exist. */
export function useNotificationNavigation(): void {
  const navigation = useNavigation();
  const {notifications} = usePlatform();
  useEffect(
    () =>
      notifications.onPress(target => {
        if ('shareId' in target) {
          navigation.navigate('ShareDetail', target);
        } else if ('contactId' in target) {
          navigation.navigate('Contact', target);
        } else {
          navigation.navigate('Tabs', {screen: 'FeedTab'}, {pop: true});
        }
      }),
    [navigation, notifications],
  );
}
