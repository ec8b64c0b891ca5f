import {createSlice, isAnyOf, type PayloadAction} from '@reduxjs/toolkit';
import {sessionEnded, teamAccessEnded} from '../actions';
import type {Post} from '../generated/api';

interface PlaybackState {
  activePlayerId: string | null;
  /** The active player's post. Screens keep showing it, whatever arrives or is refetched. */
  post: Post | null;
}

const initialState: PlaybackState = {activePlayerId: null, post: null};

/** At most one voice note player is active, so starting one stops the other. */
export const playbackSlice = createSlice({
  name: 'playback',
  initialState,
  reducers: {
    playerActivated: (_state, {payload}: PayloadAction<PlaybackState>) => payload,
    playbackStopped: () => initialState,
  },
  extraReducers: builder =>
    builder.addMatcher(isAnyOf(sessionEnded, teamAccessEnded), () => initialState),
  selectors: {
    selectIsActivePlayer: (state, playerId: string) => state.activePlayerId === playerId,
    selectPlayingPost: state => state.post,
  },
});

export const {playbackStopped, playerActivated} = playbackSlice.actions;
export const {selectIsActivePlayer, selectPlayingPost} = playbackSlice.selectors;
