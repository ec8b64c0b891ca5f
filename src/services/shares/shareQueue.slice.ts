import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {sessionEnded} from '../actions';
import type {NewShare} from '../generated/api';

export type ShareRequest = Omit<NewShare, 'id' | 'channel'>;

export interface QueuedShare {
  /** The share's UUID, which every attempt reuses. */
  id: string;
  request: ShareRequest;
  itemTitle: string;
  /** `ready` once the server has created the share, `failed` if it refused. */
  status: 'waiting' | 'ready' | 'failed';
  errorMessage?: string;
}

export interface ShareQueueState {
  /** Null until this user's stored queue has been read. */
  userId: string | null;
  shares: QueuedShare[];
}

const initialState: ShareQueueState = {userId: null, shares: []};

export const shareQueueSlice = createSlice({
  name: 'shareQueue',
  initialState,
  reducers: {
    shareQueueLoaded: (state, {payload}: PayloadAction<ShareQueueState>) =>
      state.userId === payload.userId ? state : payload,
    shareQueued(state, {payload: share}: PayloadAction<QueuedShare>) {
      state.shares = [...state.shares.filter(({id}) => id !== share.id), share];
    },
    queuedShareSettled(
      state,
      {payload}: PayloadAction<Pick<QueuedShare, 'id' | 'status' | 'errorMessage'>>,
    ) {
      state.shares = state.shares.map(share =>
        share.id === payload.id ? {...share, ...payload} : share,
      );
    },
    queuedShareRemoved(state, {payload: shareId}: PayloadAction<string>) {
      if (state.shares.some(({id}) => id === shareId)) {
        state.shares = state.shares.filter(({id}) => id !== shareId);
      }
    },
  },
  extraReducers: builder => builder.addCase(sessionEnded, () => initialState),
  selectors: {
    selectQueuedShares: state => state.shares,
    selectReadyShareCount: state => state.shares.filter(({status}) => status === 'ready').length,
    selectNextWaitingShare: state => state.shares.find(({status}) => status === 'waiting'),
  },
});

export const {queuedShareRemoved, queuedShareSettled, shareQueued, shareQueueLoaded} =
  shareQueueSlice.actions;
export const {selectNextWaitingShare, selectQueuedShares, selectReadyShareCount} =
  shareQueueSlice.selectors;
