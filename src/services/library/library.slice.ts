import {
  createEntityAdapter,
  createSelector,
  createSlice,
  isAnyOf,
  type EntityState,
  type PayloadAction,
} from '@reduxjs/toolkit';
import {buildSearchIndex} from '../../utils/search';
import {sessionEnded, teamAccessEnded} from '../actions';
import type {Category, Item, Library, LibraryChange} from '../generated/api';
import {getErrorMessage} from '../problem';
import {libraryApi} from './library.api';

interface LibraryState {
  /** Null until the library has been loaded. */
  etag: string | null;
  categories: Category[];
  items: EntityState<Item, string>;
  /** Only the newest request's response is applied. */
  pendingRequestId: string | null;
  errorMessage: string | null;
}

const itemsAdapter = createEntityAdapter<Item>();

const initialState: LibraryState = {
  etag: null,
  categories: [],
  items: itemsAdapter.getInitialState(),
  pendingRequestId: null,
  errorMessage: null,
};

const {
  createCategory,
  createItem,
  deleteItem,
  deleteItems,
  getLibrary,
  renameItem,
  setItemPictures,
  updateItem,
} = libraryApi.endpoints;

export const librarySlice = createSlice({
  name: 'library',
  initialState,
  reducers: {
    libraryChangeApplied(state, {payload: change}: PayloadAction<LibraryChange>) {
      state.etag = change.etag;
      state.categories = change.categories ?? state.categories;
      itemsAdapter.setMany(state.items, change.items);
      itemsAdapter.updateMany(
        state.items,
        change.itemPositions.map(({id, ...changes}) => ({id, changes})),
      );
      itemsAdapter.removeMany(state.items, change.deletedItemIds);
    },
  },
  extraReducers: builder =>
    builder
      .addMatcher(isAnyOf(sessionEnded, teamAccessEnded), () => initialState)
      .addMatcher(getLibrary.matchPending, (state, {meta}) => {
        state.pendingRequestId = meta.requestId;
        state.errorMessage = null;
      })
      .addMatcher(getLibrary.matchFulfilled, (state, {meta, payload}) => {
        if (meta.requestId !== state.pendingRequestId) {
          return;
        }
        state.pendingRequestId = null;
        // A 304 has no body.
        const library: Library | null = payload;
        if (library) {
          state.etag = library.etag;
          state.categories = library.categories;
          itemsAdapter.setAll(state.items, library.items);
        }
      })
      .addMatcher(getLibrary.matchRejected, (state, {meta, payload}) => {
        if (meta.requestId === state.pendingRequestId) {
          state.pendingRequestId = null;
          state.errorMessage = meta.aborted ? null : getErrorMessage(payload);
        }
      })
      // The leader's own saves show at once, even if the socket is down.
      .addMatcher(
        isAnyOf(createItem.matchFulfilled, updateItem.matchFulfilled, renameItem.matchFulfilled),
        (state, {payload: item}) => {
          const storedRevision = state.items.entities[item.id]?.revision ?? 0;
          if (state.etag && item.revision > storedRevision) {
            itemsAdapter.setOne(state.items, item);
          }
        },
      )
      .addMatcher(setItemPictures.matchFulfilled, (state, {payload: item}) => {
        const {id, pictures, status, thumbnailPath} = item;
        itemsAdapter.updateOne(state.items, {id, changes: {pictures, status, thumbnailPath}});
      })
      .addMatcher(deleteItems.matchFulfilled, (state, {meta}) => {
        itemsAdapter.removeMany(state.items, meta.arg.originalArgs.itemIds);
      })
      .addMatcher(deleteItem.matchFulfilled, (state, {meta}) => {
        itemsAdapter.removeOne(state.items, meta.arg.originalArgs);
      })
      .addMatcher(createCategory.matchFulfilled, (state, {payload: category}) => {
        if (state.etag && !state.categories.some(({id}) => id === category.id)) {
          state.categories.push(category);
        }
      }),
  selectors: {
    selectLibraryEtag: state => state.etag,
    selectLibraryError: state => state.errorMessage,
    selectCategories: state => state.categories,
    selectCategory: (state, categoryId: string) =>
      state.categories.find(({id}) => id === categoryId),
    selectItem: (state, itemId: string): Item | undefined => state.items.entities[itemId],
    selectItemsById: state => state.items.entities,
  },
});

export const {libraryChangeApplied} = librarySlice.actions;
export const {
  selectCategories,
  selectCategory,
  selectItem,
  selectItemsById,
  selectLibraryError,
  selectLibraryEtag,
} = librarySlice.selectors;

/** Shared, because listing 5,000 entities takes longer than most uses of the list. */
export const selectItems = createSelector([selectItemsById], itemsById => Object.values(itemsById));

/** Each category's items in their sort order, by category ID. */
export const selectItemsByCategory = createSelector(
  [selectCategories, selectItems],
  (categories, items) => {
    const itemsByCategory = new Map<string, Item[]>(categories.map(({id}) => [id, []]));
    items.forEach(item => itemsByCategory.get(item.categoryId)?.push(item));
    itemsByCategory.forEach(categoryItems =>
      categoryItems.sort((first, second) => first.sortIndex - second.sortIndex),
    );
    return itemsByCategory;
  },
);

export const selectSearchIndex = createSelector(
  [selectCategories, selectItemsByCategory],
  (categories, itemsByCategory) =>
    buildSearchIndex(categories, [...itemsByCategory.values()].flat()),
);
