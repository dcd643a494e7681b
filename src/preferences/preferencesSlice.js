// The stored settings, and the phone's own language and region.
import { createSelector, createSlice } from '@reduxjs/toolkit';
import { updateSettings } from '../database/settings';
import { DEFAULT_SETTINGS } from '../domain/settingsSchema';
import { resolveLocale } from '../i18n/locale';

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: { settings: DEFAULT_SETTINGS, phoneLocale: null },
  reducers: {
    settingsChanged(state, { payload }) {
      Object.assign(state.settings, payload);
    },
    phoneLocaleRead(state, { payload }) {
      state.phoneLocale = payload;
    },
  },
  selectors: {
    selectSettings: (state) => state.settings,
    selectLocale: createSelector(
      [(state) => state.settings.language, (state) => state.phoneLocale],
      resolveLocale,
    ),
  },
});

export const { settingsChanged, phoneLocaleRead } = preferencesSlice.actions;
export const { selectSettings, selectLocale } = preferencesSlice.selectors;

export const changeSettings =
  (changes) =>
  async (dispatch, _, { database }) => {
    await database.transaction((sql) => updateSettings(sql, changes));
    dispatch(settingsChanged(changes));
  };
