import {useNavigation} from '@react-navigation/native';
import {showErrorToast, showPendingToast} from '../components/toast';
import {getErrorMessage, hasProblemCode} from '../services/problem';
import {followUpStarted, type FollowUpRecipient} from '../services/shares/followUp.slice';
import {findFollowUpScript, findUnsentFollowUp} from '../services/shares/followUps';
import {useSendShare} from './useSendShare';
import {useAppDispatch} from './useStore';

export interface FollowUpTarget {
  /** The share to follow up, and its item. Null for a contact without shares. */
  shareId: string | null;
  itemId: string | null;
  contactId: string | null;
  recipientName: string | null;
}

/** Returns a function that sends the follow-up script, or else opens the library for the person. */
export function useFollowUp(): (target: FollowUpTarget) => Promise<void> {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const sendShare = useSendShare();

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
    const request = {...recipient, itemId};
    const unsentShare = dispatch(findUnsentFollowUp(request));
    if (unsentShare?.status === 'waiting') {
      showPendingToast("This follow-up is waiting in Shares until you're connected.");
    } else {
      await sendShare(request, unsentShare?.id);
    }
  }

  return async ({shareId, itemId, contactId, recipientName}) => {
    const recipient = {recipientName, contactId, followUpShareId: shareId, isFollowUp: true};
    // A script that asks about an earlier message would puzzle someone who got none.
    const script = shareId !== null && dispatch(findFollowUpScript(itemId));
    if (!script) {
      openLibrary(recipient);
      return;
    }
    try {
      await sendScript(recipient, script.id);
    } catch (error) {
      if (hasProblemCode(error, 'item_not_found') || hasProblemCode(error, 'item_team_only')) {
        openLibrary(recipient);
      } else {
        showErrorToast(getErrorMessage(error));
      }
    }
  };
}
