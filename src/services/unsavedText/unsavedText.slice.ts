import {createSlice, isAnyOf, type PayloadAction} from '@reduxjs/toolkit';
import {sessionEnded} from '../actions';
import type {ItemType, NewItem, VersionInput} from '../generated/api';
import {membershipEnded} from '../session/onboarding.slice';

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
  /** Null for the team's buttons. */
  buttons: NewItem['buttons'];
}

export interface UnsavedItem {
  values: ItemTextValues;
  /** The revision that `values` were edited from. Undefined for a new item. */
  baseRevision: number | undefined;
  /** The ID under which a save creates the item, so that a retry after a restart creates one. */
  newItemId?: string;
}

/** The text of open forms, persisted so that it outlives the app's process and a lapsed subscription. */
interface UnsavedTextState {
  postText: string;
  /** By item ID, or by the key from `selectNewItemKey`. */
  itemsByKey: Record<string, UnsavedItem>;
}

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
    builder.addMatcher(isAnyOf(sessionEnded, membershipEnded), () => initialState),
  selectors: {
    selectUnsavedPostText: state => state.postText,
    selectUnsavedItems: state => state.itemsByKey,
    selectUnsavedItem: (state, key: string): UnsavedItem | undefined => state.itemsByKey[key],
  },
});

export const {unsavedItemChanged, unsavedItemRemoved, unsavedPostChanged} =
  unsavedTextSlice.actions;
export const {selectUnsavedItem, selectUnsavedItems, selectUnsavedPostText} =
  unsavedTextSlice.selectors;
