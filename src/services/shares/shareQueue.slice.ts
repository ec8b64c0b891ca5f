import {createSelector, createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {sessionEnded} from '../actions';
import type {NewShare} from '../generated/api';

export type ShareRequest = Omit<NewShare, 'id' | 'channel' | 'isSent'>;

export type QueuedShareStatus =
  /** The server has not reserved the link yet. */
  | 'waiting'
  /** The server refused to reserve it. */
  | 'failed'
  /** The link is reserved, and the user has not sent it. */
  | 'ready'
  /** The share sheet is open. */
  | 'sharing'
  /** The user sent it, and the server has not confirmed that yet. */
  | 'sent'
  /** The user removed it, and the server has not deleted it yet. */
  | 'removed';

/** One attempt to share, from the user's tap until the server knows how it ended. */
export interface QueuedShare {
  /** The share's UUID, which every request of this attempt uses. */
  id: string;
  request: ShareRequest;
  itemTitle: string;
  status: QueuedShareStatus;
  errorMessage?: string;
}

export interface ShareQueueState {
  /** Null until this user's stored queue has been read. */
  userId: string | null;
  shares: QueuedShare[];
}

const UNSENT_STATUSES: QueuedShareStatus[] = ['waiting', 'failed', 'ready'];

const initialState: ShareQueueState = {userId: null, shares: []};

/** If the app ended with the share sheet open, only the user knows whether the share was sent. */
function restoreShare(share: QueuedShare): QueuedShare {
  return share.status === 'sharing' ? {...share, status: 'ready'} : share;
}

function findShare(state: ShareQueueState, shareId: string): QueuedShare | undefined {
  return state.shares.find(({id}) => id === shareId);
}

export const shareQueueSlice = createSlice({
  name: 'shareQueue',
  initialState,
  reducers: {
    shareQueueLoaded(state, {payload}: PayloadAction<ShareQueueState>) {
      if (state.userId !== payload.userId) {
        state.userId = payload.userId;
        state.shares.unshift(...payload.shares.map(restoreShare));
      }
    },
    shareQueued(state, {payload: share}: PayloadAction<QueuedShare>) {
      const index = state.shares.findIndex(({id}) => id === share.id);
      state.shares[index < 0 ? state.shares.length : index] = share;
    },
    /** The server answered the reservation. The user may have removed the share meanwhile. */
    queuedShareSettled(state, {payload}: PayloadAction<Pick<QueuedShare, 'id' | 'errorMessage'>>) {
      const share = findShare(state, payload.id);
      if (share?.status === 'waiting') {
        share.status = payload.errorMessage === undefined ? 'ready' : 'failed';
        share.errorMessage = payload.errorMessage;
      }
    },
    queuedShareStatusChanged(state, {payload}: PayloadAction<Pick<QueuedShare, 'id' | 'status'>>) {
      const share = findShare(state, payload.id);
      if (share) {
        share.status = payload.status;
      }
    },
    /** The server counts the share, or has deleted it. */
    queuedShareFinished(state, {payload: shareId}: PayloadAction<string>) {
      if (findShare(state, shareId)) {
        state.shares = state.shares.filter(({id}) => id !== shareId);
      }
    },
  },
  extraReducers: builder => builder.addCase(sessionEnded, () => initialState),
  selectors: {
    selectQueuedShares: state => state.shares,
    selectReadyShareCount: state => state.shares.filter(({status}) => status === 'ready').length,
    selectUnconfirmedShareCount: state =>
      state.shares.filter(({status}) => status === 'sent').length,
    /** Reservations come last, because the daily limit can hold one up for hours. */
    selectNextPendingShare: ({shares}) =>
      shares.find(({status}) => status === 'sent' || status === 'removed') ??
      shares.find(({status}) => status === 'waiting'),
  },
});

export const {
  queuedShareFinished,
  queuedShareSettled,
  queuedShareStatusChanged,
  shareQueued,
  shareQueueLoaded,
} = shareQueueSlice.actions;
export const {
  selectNextPendingShare,
  selectQueuedShares,
  selectReadyShareCount,
  selectUnconfirmedShareCount,
} = shareQueueSlice.selectors;

/** The shares that the user can still send or remove. */
export const selectUnsentShares = createSelector([selectQueuedShares], shares =>
  shares.filter(({status}) => UNSENT_STATUSES.includes(status)),
);
