import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SyncStatus } from '../types/sync';

const initialState: SyncStatus = {
  isOnline: true,
  isSyncing: false,
  isStorageLow: false,
  lastSyncAt: null,
  failure: null,
  licenseState: 'active',
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    updateSyncStatus(state, action: PayloadAction<Partial<SyncStatus>>) {
      Object.assign(state, action.payload);
    },
  },
});

export const { updateSyncStatus } = syncSlice.actions;
