import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';

/** Returns a stable function, so that memoized rows do not re-render. */
export function useOpenItem(): (itemId: string) => void {
  const navigation = useNavigation();
  return useCallback(itemId => navigation.navigate('ItemDetail', {itemId}), [navigation]);
}
