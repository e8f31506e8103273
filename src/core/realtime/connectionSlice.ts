import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

interface ConnectionState {
  isNetworkOnline: boolean;
  isForeground: boolean;
  socketStatus: 'connecting' | 'connected' | 'disconnected';
}

const initialState: ConnectionState = {
  isNetworkOnline: true,
  isForeground: true,
  socketStatus: 'connecting',
};

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    networkChanged(state, action: PayloadAction<boolean>) {
      state.isNetworkOnline = action.payload;
    },
    foregroundChanged(state, action: PayloadAction<boolean>) {
      state.isForeground = action.payload;
    },
    socketStatusChanged(state, action: PayloadAction<ConnectionState['socketStatus']>) {
      state.socketStatus = action.payload;
    },
  },
  selectors: {
    selectIsConnected: state => state.socketStatus === 'connected',
    selectIsForeground: state => state.isForeground,
    selectIsNetworkOnline: state => state.isNetworkOnline,
    /** False during a first connection attempt, so that the offline banner does not flash. */
    selectIsOffline: state => !state.isNetworkOnline || state.socketStatus === 'disconnected',
  },
});

export const {foregroundChanged, networkChanged, socketStatusChanged} = connectionSlice.actions;

export const {selectIsConnected, selectIsForeground, selectIsNetworkOnline, selectIsOffline} =
  connectionSlice.selectors;
