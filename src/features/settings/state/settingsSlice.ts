import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {ColorSchemePreference} from '@core/device/AppearanceService';
import type {PersistOptions} from '@store/persistSlice';

/** These settings belong to the device, so sign-out keeps them. */
interface SettingsState {
  colorScheme: ColorSchemePreference;
}

const initialState: SettingsState = {colorScheme: 'system'};

export const SETTINGS_PERSISTENCE: PersistOptions<SettingsState> = {
  key: 'settings',
  version: 1,
  whitelist: ['colorScheme'],
};

const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    colorSchemeSelected(state, action: PayloadAction<ColorSchemePreference>) {
      state.colorScheme = action.payload;
    },
  },
  selectors: {
    selectColorScheme: state => state.colorScheme,
  },
});

export const settingsReducer = settingsSlice.reducer;

export const {colorSchemeSelected} = settingsSlice.actions;

export const {selectColorScheme} = settingsSlice.selectors;
