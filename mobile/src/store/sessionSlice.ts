import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SessionState } from '../types/session';

export const sessionSlice = createSlice({
  name: 'session',
  initialState: { phase: 'starting' } as SessionState,
  reducers: {
    setSessionState: (_state, action: PayloadAction<SessionState>) => action.payload,
  },
});

export const { setSessionState } = sessionSlice.actions;
