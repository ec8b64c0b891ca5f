import {selectItem} from '../library/library.slice';
import type {RootState} from '../state';
import {selectUnsavedItems} from './unsavedText.slice';

const NEW_ITEM_KEY = 'new';

/**
 * The key of the unsaved text that a new item starts with. The text of an item that was deleted
 * while its editor was closed has no other editor to return to, so a new item offers it.
 */
export function selectNewItemKey(state: RootState): string {
  const keys = Object.keys(selectUnsavedItems(state));
  return keys.find(key => !selectItem(state, key)) ?? NEW_ITEM_KEY;
}
