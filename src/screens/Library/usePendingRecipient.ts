import {CommonActions, useNavigation, useNavigationState} from '@react-navigation/native';
import {useCallback} from 'react';
import type {RecipientParams} from '../routes';

interface PendingRecipient extends RecipientParams {
  clearRecipient: () => void;
  /** Opens Item Detail for the recipient. Stable, so that memoized rows do not re-render. */
  openItem: (itemId: string) => void;
}

/** The `Library` route's params, for any screen of the library's stack. */
export function usePendingRecipient(): PendingRecipient {
  const navigation = useNavigation();
  const route = useNavigationState(({routes}) =>
    routes.filter(({name}) => name === 'Library').at(-1),
  );
  const {recipientName, followUpShareId}: RecipientParams = route?.params ?? {};
  const routeKey = route?.key;

  const clearRecipient = useCallback(() => {
    const action = CommonActions.setParams({recipientName: undefined, followUpShareId: undefined});
    navigation.dispatch({...action, source: routeKey});
  }, [navigation, routeKey]);

  const openItem = useCallback(
    (itemId: string) => navigation.navigate('ItemDetail', {itemId, recipientName, followUpShareId}),
    [followUpShareId, navigation, recipientName],
  );

  return {recipientName, followUpShareId, clearRecipient, openItem};
}
