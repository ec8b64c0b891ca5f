import {useState} from 'react';
import {useDialogs, type Confirmation} from '../components/DialogProvider';
import {showErrorToast, showSuccessToast} from '../components/toast';
import {getErrorMessage} from '../services/problem';

interface ConfirmedAction extends Confirmation {
  perform: () => Promise<unknown>;
  successMessage?: string;
}

/** Asks, performs the action, and reports the outcome in a toast. Returns `[run, isRunning]`. */
export function useConfirmedAction(): [(action: ConfirmedAction) => Promise<void>, boolean] {
  const dialogs = useDialogs();
  const [isRunning, setIsRunning] = useState(false);

  async function runAction({
    perform,
    successMessage,
    ...confirmation
  }: ConfirmedAction): Promise<void> {
    if (!(await dialogs.confirm(confirmation))) {
      return;
    }
    setIsRunning(true);
    try {
      await perform();
      if (successMessage) {
        showSuccessToast(successMessage);
      }
    } catch (error) {
      showErrorToast(getErrorMessage(error));
    } finally {
      setIsRunning(false);
    }
  }

  return [runAction, isRunning];
}
