import {showErrorToast} from '../components/toast';
import {getErrorMessage} from '../services/problem';

export type MutationRequest = PromiseLike<{error?: unknown}>;

/** Shows a toast if `request` fails. Resolves to whether it succeeded. */
export async function reportFailure(request: MutationRequest): Promise<boolean> {
  const {error} = await request;
  if (error) {
    showErrorToast(getErrorMessage(error));
  }
  return !error;
}
