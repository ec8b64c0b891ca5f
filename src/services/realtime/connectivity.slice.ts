import {createSlice} from '@reduxjs/toolkit';
import {connectivityChanged} from '../actions';

export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState: {isOnline: true},
  reducers: {},
  extraReducers: builder =>
    builder.addCase(connectivityChanged, (_state, {payload}) => ({isOnline: payload})),
  selectors: {selectIsOnline: state => state.isOnline},
});

export const {selectIsOnline} = connectivitySlice.selectors;
