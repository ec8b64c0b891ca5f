import {useNavigation} from '@react-navigation/native';
import {useConfirmedAction} from '../../hooks/useConfirmedAction';
import {
  useDeleteContactMutation,
  useMergeContactsMutation,
} from '../../services/contacts/contacts.api';
import type {ContactSummary} from '../../services/generated/api';
import {hasProblemCode} from '../../services/problem';
import {describeDistinction} from './describeContact';

interface ContactActions {
  isBusy: boolean;
  confirmMerge(duplicate: ContactSummary): Promise<void>;
  confirmDeletion(): Promise<void>;
}

export function useContactActions({id, name}: ContactSummary): ContactActions {
  const navigation = useNavigation();
  const [runAction, isBusy] = useConfirmedAction();
  const [mergeContacts] = useMergeContactsMutation();
  const [deleteContact] = useDeleteContactMutation();

  async function deleteAndLeave(): Promise<void> {
    const {error} = await deleteContact(id);
    // After a lost reply, the retry finds nothing to delete.
    if (error && !hasProblemCode(error, 'contact_not_found')) {
      throw error;
    }
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return {
    isBusy,
    confirmMerge: duplicate =>
      runAction({
        title: 'Merge them into one person?',
        message: `The shares, note and reminder of ${duplicate.name} (${describeDistinction(duplicate, Date.now())}) move to this page. This can't be undone.`,
        confirmLabel: 'Merge',
        destructive: false,
        perform: () => mergeContacts({id, contactMerge: {sourceContactId: duplicate.id}}).unwrap(),
        successMessage: 'Merged.',
      }),
    confirmDeletion: () =>
      runAction({
        title: `Delete ${name}?`,
        message:
          'Their note and reminder are deleted, and their name is erased from your shares. The links you sent keep working.',
        confirmLabel: 'Delete',
        perform: deleteAndLeave,
        successMessage: `${name} was deleted.`,
      }),
  };
}
