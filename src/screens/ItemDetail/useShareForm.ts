import {useEffect, useState} from 'react';
import {object} from 'yup';
import {useForm, type Form} from '../../hooks/useForm';
import {useSendShare} from '../../hooks/useSendShare';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {limits} from '../../services/generated/limits';
import {followUpEnded, selectFollowUpRecipient} from '../../services/shares/followUp.slice';
import {createTextSchema} from '../../utils/validation';
import {useContactChoice, type ContactChoice} from '../Contact/useContactChoice';

const validationSchema = object({recipientName: createTextSchema('The name', limits.nameLength)});

export interface SharedRecipient {
  shareId: string;
  contactId: string;
  name: string;
}

interface ShareForm {
  form: Form<{recipientName: string}>;
  choice: ContactChoice;
  /** The person of the latest share from this screen, if it had a name. */
  lastRecipient: SharedRecipient | undefined;
}

/** Who the item is for, and sending it to them. It starts with the person being followed up. */
export function useShareForm(itemId: string, versionId: string | undefined): ShareForm {
  const dispatch = useAppDispatch();
  const sendShare = useSendShare();
  const followUp = useAppSelector(selectFollowUpRecipient);
  const [lastRecipient, setLastRecipient] = useState<SharedRecipient>();
  const form = useForm({
    initialValues: {recipientName: followUp?.recipientName ?? ''},
    validationSchema,
    onSubmit: () => shareItem(),
  });
  const choice = useContactChoice(form.values.recipientName, followUp?.contactId);
  const {name, contact} = choice;

  async function shareItem(): Promise<void> {
    const contactId = choice.commitContactId();
    const shareId = await sendShare({
      ...followUp,
      itemId,
      versionId,
      contactId,
      recipientName: name,
    });
    if (shareId) {
      setLastRecipient(contactId ? {shareId, contactId, name} : undefined);
      // The next message is probably for someone else.
      form.resetForm({values: {recipientName: ''}});
    }
  }

  const isForSomeoneElse =
    followUp !== null &&
    (name !== (followUp.recipientName ?? '') || contact?.id !== (followUp.contactId ?? undefined));
  useEffect(() => {
    if (isForSomeoneElse) {
      dispatch(followUpEnded());
    }
  }, [dispatch, isForSomeoneElse]);

  return {form, choice, lastRecipient};
}
