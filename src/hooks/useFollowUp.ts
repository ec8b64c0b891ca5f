import {useNavigation} from '@react-navigation/native';
import {showErrorToast, showPendingToast} from '../components/toast';
import type {FollowUp} from '../services/generated/api';
import {getErrorMessage, hasProblemCode} from '../services/problem';
import {followUpStarted, type FollowUpRecipient} from '../services/shares/followUp.slice';
import {selectUnsentShares} from '../services/shares/shareQueue.slice';
import {useSendShare} from './useSendShare';
import {useAppDispatch, useAppSelector} from './useStore';

type FollowUpTarget = Pick<FollowUp, 'shareId' | 'recipientName' | 'followUpItemId'>;

/** Returns a function that sends the follow-up script, or else opens the library for the person. */
export function useFollowUp(): (target: FollowUpTarget) => Promise<void> {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const sendShare = useSendShare();
  const unsentShares = useAppSelector(selectUnsentShares);

  function openLibrary(recipient: FollowUpRecipient): void {
    dispatch(followUpStarted(recipient));
    navigation.navigate(
      'Tabs',
      {screen: 'LibraryTab', params: {screen: 'Library', pop: true}},
      {pop: true},
    );
  }

  /** The person stays in the list until the follow-up is sent, so another tap resumes it. */
  async function sendScript(recipient: FollowUpRecipient, itemId: string): Promise<void> {
    const unsentShare = unsentShares.find(
      ({request}) =>
        request.itemId === itemId && request.followUpShareId === recipient.followUpShareId,
    );
    if (unsentShare?.status === 'waiting') {
      showPendingToast("This follow-up is waiting in Shares until you're connected.");
    } else {
      await sendShare({...recipient, itemId}, unsentShare?.id);
    }
  }

  return async ({shareId, recipientName, followUpItemId}) => {
    const recipient = {recipientName, followUpShareId: shareId};
    if (followUpItemId === null) {
      openLibrary(recipient);
      return;
    }
    try {
      await sendScript(recipient, followUpItemId);
    } catch (error) {
      if (hasProblemCode(error, 'item_not_found')) {
        openLibrary(recipient);
      } else {
        showErrorToast(getErrorMessage(error));
      }
    }
  };
}
