import {hasProblemCode} from './problem';

const unconfirmedProblem = {
  status: 0,
  code: 'unconfirmed',
  title: "We couldn't confirm whether that went through. Check again when you have a connection.",
};

/**
 * Resolves if `request` succeeded. Without a reply it may have all the same, so `checkSuccess` asks
 * the server. Rejects with the problem to show.
 */
export async function verifyRequest(
  request: PromiseLike<{error?: unknown}>,
  checkSuccess: () => Promise<boolean>,
): Promise<void> {
  const {error} = await request;
  if (!error) {
    return;
  }
  const hasSucceeded =
    hasProblemCode(error, 'network_error') &&
    (await checkSuccess().catch(() => Promise.reject(unconfirmedProblem)));
  if (!hasSucceeded) {
    throw error;
  }
}
