import {createSlice, isAnyOf, type PayloadAction} from '@reduxjs/toolkit';
import {sessionEnded, teamAccessEnded} from '../actions';
import type {ItemType, VersionInput} from '../generated/api';

/** The item editor's values, without its files. */
export interface ItemTextValues {
  categoryId: string;
  type: ItemType;
  title: string;
  recipientTitle: string;
  url: string;
  guideBody: string;
  followUpItemId: string | null;
  versions: VersionInput[];
}

interface UnsavedItem {
  values: ItemTextValues;
  /** The revision that `values` were edited from. Undefined for a new item. */
  baseRevision: number | undefined;
}

/** The text of open forms, persisted so that it outlives the app's process. */
interface UnsavedTextState {
  postText: string;
  /** By item ID, or by `NEW_ITEM_KEY`. */
  itemsByKey: Record<string, UnsavedItem>;
}

export const NEW_ITEM_KEY = 'new';

const initialState: UnsavedTextState = {postText: '', itemsByKey: {}};

export const unsavedTextSlice = createSlice({
  name: 'unsavedText',
  initialState,
  reducers: {
    unsavedPostChanged(state, {payload: text}: PayloadAction<string>) {
      state.postText = text;
    },
    unsavedItemChanged(state, {payload}: PayloadAction<{key: string; item: UnsavedItem}>) {
      state.itemsByKey[payload.key] = payload.item;
    },
    unsavedItemRemoved(state, {payload: key}: PayloadAction<string>) {
      delete state.itemsByKey[key];
    },
  },
  extraReducers: builder =>
    builder.addMatcher(isAnyOf(sessionEnded, teamAccessEnded), () => initialState),
  selectors: {
    selectUnsavedPostText: state => state.postText,
    selectUnsavedItem: (state, key: string): UnsavedItem | undefined => state.itemsByKey[key],
  },
});

export const {unsavedItemChanged, unsavedItemRemoved, unsavedPostChanged} =
  unsavedTextSlice.actions;
export const {selectUnsavedItem, selectUnsavedPostText} = unsavedTextSlice.selectors;
