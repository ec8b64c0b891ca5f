import {useNavigation} from '@react-navigation/native';
import {showErrorToast} from '../components/toast';
import type {FollowUp} from '../services/generated/api';
import {getErrorMessage, hasProblemCode} from '../services/problem';
import {useSendShare} from './useSendShare';

type FollowUpTarget = Pick<FollowUp, 'shareId' | 'recipientName' | 'followUpItemId'>;

/** Returns a function that sends the follow-up script, or else opens the library for the person. */
export function useFollowUp(): (target: FollowUpTarget) => Promise<void> {
  const navigation = useNavigation();
  const sendShare = useSendShare();

  return async ({shareId, recipientName, followUpItemId}) => {
    const params = {recipientName: recipientName ?? undefined, followUpShareId: shareId};
    const openLibrary = (): void =>
      navigation.navigate(
        'Tabs',
        {screen: 'LibraryTab', params: {screen: 'Library', params, pop: true}},
        {pop: true},
      );

    if (followUpItemId === null) {
      openLibrary();
      return;
    }
    try {
      await sendShare({itemId: followUpItemId, ...params});
    } catch (error) {
      if (hasProblemCode(error, 'item_not_found')) {
        openLibrary();
      } else {
        showErrorToast(getErrorMessage(error));
      }
    }
  };
}
