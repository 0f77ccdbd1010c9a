import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Preferences, UserPreferences } from '../types/preferences';
import { setSessionState } from './sessionSlice';

const initialState: Preferences = {
  theme: 'system',
  photoUpload: 'any_network',
  activeIncidentId: null,
  lastMunicipalityId: null,
  lastOrganization: null,
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    updatePreferences(state, action: PayloadAction<Partial<Preferences>>) {
      Object.assign(state, action.payload);
    },
    replaceUserPreferences: (
      { theme, lastOrganization },
      { payload }: PayloadAction<Partial<UserPreferences>>,
    ) => ({ ...initialState, ...payload, theme, lastOrganization }),
  },
  extraReducers: builder =>
    builder.addCase(setSessionState, (state, { payload }) => {
      if (payload.phase === 'signed_in') state.lastOrganization = payload.organization;
    }),
});

export const { replaceUserPreferences, updatePreferences } = preferencesSlice.actions;
