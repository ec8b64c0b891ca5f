import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

/** At most one voice note player is active, so starting one stops the other. */
export const playbackSlice = createSlice({
  name: 'playback',
  initialState: {activePlayerId: null as string | null},
  reducers: {
    playerActivated: (_state, {payload}: PayloadAction<string>) => ({activePlayerId: payload}),
    playbackStopped: () => ({activePlayerId: null}),
  },
  selectors: {selectIsActivePlayer: (state, playerId: string) => state.activePlayerId === playerId},
});

export const {playbackStopped, playerActivated} = playbackSlice.actions;
export const {selectIsActivePlayer} = playbackSlice.selectors;
