import AsyncStorage from '@react-native-async-storage/async-storage';
import { createSlice } from '@reduxjs/toolkit';

import { createDefaultSettings } from '../domain/settings';
import { getDeviceLocale, getRegion } from '../utils/deviceLocale';

const STORAGE_KEY = 'settings';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: () => createDefaultSettings(getRegion(getDeviceLocale())),
  reducers: {
    mergeSettings: (state, { payload }) => ({ ...state, ...payload }),
  },
});

const { mergeSettings } = settingsSlice.actions;

export function selectSettings(state) {
  return state.settings;
}

export function updateSettings(changes) {
  return async (dispatch, getState) => {
    dispatch(mergeSettings(changes));
    await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(selectSettings(getState())));
  };
}

/** Stores the first values too, so that a later change of the device's region alters nothing. */
export function loadSettings() {
  return async dispatch => {
    const storedSettings = JSON.parse(await AsyncStorage.getItem(STORAGE_KEY));
    await dispatch(storedSettings ? mergeSettings(storedSettings) : updateSettings({}));
  };
}
