import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import {useConfirmedAction} from './useConfirmedAction';

/**
 * Asks before the screen closes with unsaved changes, and calls `onRemove` if it then closes.
 * Returns a function that disables the question.
 */
export function useDiscardGuard(
  hasUnsavedChanges: boolean,
  onRemove?: () => void,
  message = "What you entered here hasn't been saved.",
): () => void {
  const navigation = useNavigation();
  const [runAction] = useConfirmedAction();
  const isRemovalAllowed = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({data}) => {
    await runAction({
      title: 'Discard your changes?',
      message,
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      skipsConfirmation: isRemovalAllowed.current,
      perform() {
        onRemove?.();
        navigation.dispatch(data.action);
      },
    });
  });

  return () => {
    isRemovalAllowed.current = true;
  };
}
