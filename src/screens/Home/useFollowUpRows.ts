import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {announceMessage} from '../../components/announcements';
import {reportFailure} from '../../hooks/reportFailure';
import {useUpdateContactMutation} from '../../services/contacts/contacts.api';
import type {FollowUp} from '../../services/generated/api';
import {
  useDismissFollowUpMutation,
  useUndoDismissalMutation,
} from '../../services/suggestions/suggestions.api';

export interface FollowUpListRow {
  key: string;
  followUp: FollowUp;
  isDismissed: boolean;
  onDismiss: () => Promise<void>;
  onUndo: () => Promise<void>;
}

interface Dismissal {
  followUp: FollowUp;
  index: number;
}

function getPersonKey({contactId, shareId}: FollowUp): string {
  return contactId ?? shareId ?? '';
}

/**
 * The rows for `followUps`. The person who was dismissed last keeps their position as a row with
 * Undo until the user leaves the screen, so nobody else moves under the finger.
 */
export function useFollowUpRows(followUps: FollowUp[]): FollowUpListRow[] {
  const [dismissFollowUp] = useDismissFollowUpMutation();
  const [undoDismissal] = useUndoDismissalMutation();
  const [updateContact] = useUpdateContactMutation();
  const [dismissal, setDismissal] = useState<Dismissal>();
  useFocusEffect(useCallback(() => () => setDismissal(undefined), []));

  /** A due reminder goes and returns with the row. Resolves to whether everything was saved. */
  async function saveDismissal(followUp: FollowUp, isDismissed: boolean): Promise<boolean> {
    const {shareId, contactId, dueDate} = followUp;
    const saveShare = isDismissed ? dismissFollowUp : undoDismissal;
    if (shareId && !(await reportFailure(saveShare(shareId)))) {
      return false;
    }
    const contactChange = {reminderDate: isDismissed ? null : dueDate};
    return contactId && dueDate
      ? reportFailure(updateContact({id: contactId, contactChange}))
      : true;
  }

  const dismissedKey = dismissal && getPersonKey(dismissal.followUp);
  const listed = followUps.filter(followUp => getPersonKey(followUp) !== dismissedKey);
  if (dismissal) {
    listed.splice(dismissal.index, 0, dismissal.followUp);
  }
  return listed.map((followUp, index) => ({
    key: getPersonKey(followUp),
    followUp,
    isDismissed: getPersonKey(followUp) === dismissedKey,
    async onDismiss() {
      if (await saveDismissal(followUp, true)) {
        announceMessage('Dismissed.');
        const isBelowUndoRow = dismissal !== undefined && dismissal.index < index;
        setDismissal({followUp, index: isBelowUndoRow ? index - 1 : index});
      }
    },
    async onUndo() {
      if (await saveDismissal(followUp, false)) {
        setDismissal(undefined);
      }
    },
  }));
}
