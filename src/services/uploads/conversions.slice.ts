import {createSlice, isAnyOf} from '@reduxjs/toolkit';
import {sessionEnded, teamAccessEnded} from '../actions';
import {conversionProgressReceived} from '../realtime/realtimeEvents';

const initialState: {percentByUploadId: Record<string, number>} = {percentByUploadId: {}};

/** The server repeats a conversion's progress every few seconds, so none of it is persisted. */
export const conversionsSlice = createSlice({
  name: 'conversions',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(conversionProgressReceived, (state, {payload}) => {
        state.percentByUploadId[payload.uploadId] = payload.progressPct;
      })
      .addMatcher(isAnyOf(sessionEnded, teamAccessEnded), () => initialState),
  selectors: {
    selectConversionPercent: (state, uploadId: string): number | undefined =>
      state.percentByUploadId[uploadId],
  },
});

export const {selectConversionPercent} = conversionsSlice.selectors;
