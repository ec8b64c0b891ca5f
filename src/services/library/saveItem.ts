import type {Item, NewItem} from '../generated/api';
import type {AppThunk} from '../state';
import {libraryApi} from './library.api';

export type ItemFields = Omit<NewItem, 'id'>;

const {createItem, deleteItem, updateItem} = libraryApi.endpoints;
const untrackedOptions = {track: false};

/** Rejects with `item_changed` unless `revision` is the item's current one. */
export function saveExistingItem(
  id: string,
  fields: ItemFields,
  revision: number,
): AppThunk<Promise<Item>> {
  return dispatch =>
    dispatch(
      updateItem.initiate({id, itemUpdate: {...fields, revision}}, untrackedOptions),
    ).unwrap();
}

/**
 * An earlier attempt with this `id` may have succeeded without a response. The server then returns
 * that attempt's item unchanged, so a retry also writes `fields` over it.
 */
export function saveNewItem(
  id: string,
  fields: ItemFields,
  isRetry: boolean,
): AppThunk<Promise<Item>> {
  return async dispatch => {
    const item = await dispatch(createItem.initiate({...fields, id}, untrackedOptions)).unwrap();
    if (item.type !== fields.type) {
      // An item's type cannot be updated.
      await dispatch(deleteItem.initiate(id, untrackedOptions)).unwrap();
      return dispatch(saveNewItem(id, fields, false));
    }
    return isRetry ? dispatch(saveExistingItem(id, fields, item.revision)) : item;
  };
}
