import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import {useDialogs} from '../components/DialogProvider';

/**
 * Asks before the screen closes with unsaved changes, and calls `onRemove` if it then closes.
 * Returns a function that disables the question.
 */
export function useDiscardGuard(hasUnsavedChanges: boolean, onRemove?: () => void): () => void {
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const isRemovalAllowed = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({data}) => {
    const isConfirmed =
      isRemovalAllowed.current ||
      (await dialogs.confirm({
        title: 'Discard your changes?',
        message: "What you entered here hasn't been saved.",
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
      }));
    if (isConfirmed) {
      onRemove?.();
      navigation.dispatch(data.action);
    }
  });

  return () => {
    isRemovalAllowed.current = true;
  };
}
