import {useState} from 'react';
import {useDialogs, type Confirmation} from '../components/DialogProvider';
import {showErrorToast, showSuccessToast} from '../components/toast';
import {getErrorMessage} from '../services/problem';

interface ConfirmedAction extends Confirmation {
  /** May return a promise. A failure is shown in a toast. */
  perform: () => unknown;
  /** Performs the action without asking, for a case in which nothing would be lost. */
  skipsConfirmation?: boolean;
  successMessage?: string;
}

/** Asks, performs the action, and reports the outcome in a toast. Returns `[runAction, isRunning]`. */
export function useConfirmedAction(): [(action: ConfirmedAction) => Promise<void>, boolean] {
  const dialogs = useDialogs();
  const [isRunning, setIsRunning] = useState(false);

  async function runAction({
    perform,
    successMessage,
    skipsConfirmation,
    ...confirmation
  }: ConfirmedAction): Promise<void> {
    if (!skipsConfirmation && !(await dialogs.askForConfirmation(confirmation))) {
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
