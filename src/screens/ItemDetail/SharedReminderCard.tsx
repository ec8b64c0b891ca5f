import type {ReactElement} from 'react';
import {useAppSelector} from '../../hooks/useStore';
import {selectQueuedShares} from '../../services/shares/shareQueue.slice';
import {useGetShareQuery} from '../../services/shares/shares.api';
import {ReminderCard} from '../Contact/ReminderCard';
import type {SharedRecipient} from './useShareForm';

/** Offers a reminder once the server counts the share, because sending clears the person's old one. */
export function SharedReminderCard({
  shareId,
  contactId,
  name,
}: SharedRecipient): ReactElement | null {
  const isQueued = useAppSelector(state =>
    selectQueuedShares(state).some(({id}) => id === shareId),
  );
  const {currentData: share} = useGetShareQuery(shareId, {skip: isQueued});
  return share?.isSent ? <ReminderCard contactId={contactId} name={name} /> : null;
}
