import Flag from 'lucide-react-native/icons/flag';
import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {Banner} from '../../components/Banner';
import {IconButton} from '../../components/IconButton';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {followUpEnded, selectFollowUpRecipient} from '../../services/shares/followUp.slice';

/** Names the person whose follow-up is being chosen, until it is shared or the user cancels. */
export function RecipientBanner({hasChosenItem}: {hasChosenItem?: boolean}): ReactElement | null {
  const dispatch = useAppDispatch();
  const recipient = useAppSelector(selectFollowUpRecipient);
  if (!recipient) {
    return null;
  }
  const name = recipient.recipientName;
  const prompt = name ? `Choose what to send ${name}` : 'Choose your follow-up';
  const note = name ? `This is your follow-up with ${name}` : 'This is your follow-up';
  return (
    <Banner
      tone="warning"
      icon={Flag}
      message={hasChosenItem ? note : prompt}
      action={
        <IconButton icon={X} label="Cancel follow-up" onPress={() => dispatch(followUpEnded())} />
      }
    />
  );
}
