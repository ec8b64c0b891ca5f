import {addListener, isAnyOf, type UnsubscribeListener} from '@reduxjs/toolkit';
import Flag from 'lucide-react-native/icons/flag';
import X from 'lucide-react-native/icons/x';
import {useEffect, type ReactElement} from 'react';
import {Banner} from '../../components/Banner';
import {IconButton} from '../../components/IconButton';
import {useAppDispatch} from '../../hooks/useStore';
import {shareQueued} from '../../services/shares/shareQueue.slice';
import {sharesApi} from '../../services/shares/shares.api';
import {usePendingRecipient} from './usePendingRecipient';

const isShareMade = isAnyOf(sharesApi.endpoints.createShare.matchFulfilled, shareQueued);

/** Names the person that an item is being chosen for, until a share is made or the user cancels. */
export function RecipientBanner(): ReactElement | null {
  const dispatch = useAppDispatch();
  const {recipientName, followUpShareId, clearRecipient} = usePendingRecipient();
  const hasRecipient = Boolean(recipientName || followUpShareId);

  useEffect(() => {
    if (!hasRecipient) {
      return undefined;
    }
    // The listener middleware answers this action with the function that removes the listener.
    const action = addListener({matcher: isShareMade, effect: clearRecipient});
    return dispatch(action) as unknown as UnsubscribeListener;
  }, [clearRecipient, dispatch, hasRecipient]);

  if (!hasRecipient) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon={Flag}
      message={recipientName ? `Choose what to send ${recipientName}` : 'Choose your follow-up'}
      action={<IconButton icon={X} label="Cancel follow-up" onPress={clearRecipient} />}
    />
  );
}
