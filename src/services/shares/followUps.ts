import type {Item} from '../generated/api';
import {selectItemsById} from '../library/library.slice';
import {selectAccount} from '../session/session.slice';
import type {AppThunk} from '../state';
import {selectUnsentShares, type QueuedShare, type ShareRequest} from './shareQueue.slice';

/**
 * The item's own follow-up script, or else the team's unless that is the item itself. It is read
 * from the library, which every edit updates, whereas the follow-up list may be hours old.
 */
export function findFollowUpScript(itemId: string | null): AppThunk<Item | undefined> {
  return (_dispatch, getState) => {
    const itemsById = selectItemsById(getState());
    const teamScriptId = selectAccount(getState())?.team?.followUpItemId;
    const scriptIds = [
      itemId && itemsById[itemId]?.followUpItemId,
      teamScriptId !== itemId && teamScriptId,
    ];
    return scriptIds
      .map(id => (id ? itemsById[id] : undefined))
      .find(script => script && !script.isTeamOnly);
  };
}

/** An earlier attempt to send the same follow-up to the same person. */
export function findUnsentFollowUp(followUp: ShareRequest): AppThunk<QueuedShare | undefined> {
  const getPersonId = (request: ShareRequest): unknown =>
    request.contactId ?? request.followUpShareId;
  return (_dispatch, getState) =>
    selectUnsentShares(getState()).find(
      ({request}) =>
        request.isFollowUp &&
        request.itemId === followUp.itemId &&
        getPersonId(request) === getPersonId(followUp),
    );
}
