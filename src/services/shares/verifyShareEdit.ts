import type {ShareDetail} from '../generated/api';
import {verifyRequest} from '../lostReply';
import {hasProblemCode} from '../problem';
import type {AppThunk} from '../state';
import {sharesApi} from './shares.api';

/** Whether the edit has happened. `share` is null if it no longer exists. */
export type EditCheck = (share: ShareDetail | null) => boolean;

/** Resolves if `request` succeeded. After a lost reply, it fetches the share to find out. */
export function verifyShareEdit(
  shareId: string,
  request: PromiseLike<{error?: unknown}>,
  isEdited: EditCheck,
): AppThunk<Promise<void>> {
  return dispatch =>
    verifyRequest(request, async () => {
      const options = {forceRefetch: true, subscribe: false};
      const share = await dispatch(sharesApi.endpoints.getShare.initiate(shareId, options))
        .unwrap()
        .catch(error => (hasProblemCode(error, 'share_not_found') ? null : Promise.reject(error)));
      return isEdited(share);
    });
}
