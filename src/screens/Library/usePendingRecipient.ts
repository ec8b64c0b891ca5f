import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';

/** `openItem` is stable, so that memoized rows do not re-render. */
export function usePendingRecipient(): {openItem: (itemId: string) => void} {
  const navigation = useNavigation();
  const openItem = useCallback(
    (itemId: string) => navigation.navigate('ItemDetail', {itemId}),
    [navigation],
  );
  return {openItem};
}
