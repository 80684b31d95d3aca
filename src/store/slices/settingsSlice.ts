import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { Settings } from "@/src/types/model";

export const DEFAULT_SETTINGS: Settings = {
  thresholdDeg: 40,
  intervalSec: 10,
  soundOn: true,
  vibrationOn: true,
  overlayOn: false,
  stationarySleepOn: true,
  backoffOn: false,
  backoffOffer: "notDue",
  dailyPauseOn: false,
  dailyPauseStartMinute: 22 * 60,
  dailyPauseEndMinute: 7 * 60,
  theme: "auto",
  noticeAcknowledged: false,
  notifPermissionAsked: false,
};

const settingsSlice = createSlice({
  name: "settings",
  initialState: DEFAULT_SETTINGS,
  reducers: {
    updateSettings(state, action: PayloadAction<Partial<Settings>>) {
      Object.assign(state, action.payload);
      if (state.backoffOn) state.backoffOffer = "answered";
    },
  },
});

/** Stored values apply, except to settings that the user changed while the row was unreadable. */
export function mergeStoredSettings(
  stored: Partial<Settings>,
  current: Settings,
): Settings {
  const changedEntries = Object.entries(current).filter(
    ([name, value]) => value !== DEFAULT_SETTINGS[name as keyof Settings],
  );
  return { ...current, ...stored, ...Object.fromEntries(changedEntries) };
}

export const { updateSettings } = settingsSlice.actions;
export default settingsSlice.reducer;
