import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { STOPPED_SNAPSHOT } from "@/src/lib/status";
import type {
  MonitorState,
  StartError,
  StatusSnapshot,
} from "@/src/types/model";

const initialState: MonitorState = {
  ...STOPPED_SNAPSHOT,
  sessionStartedAt: null,
  stoppedBySystem: false,
  startError: null,
};

const monitorSlice = createSlice({
  name: "monitor",
  initialState,
  reducers: {
    startSession(state, action: PayloadAction<{ epochMs: number }>) {
      state.sessionStartedAt = action.payload.epochMs;
      state.stoppedBySystem = false;
    },
    endSession(state, action: PayloadAction<{ stoppedBySystem: boolean }>) {
      state.sessionStartedAt = null;
      state.stoppedBySystem = action.payload.stoppedBySystem;
    },
    setStatus(state, action: PayloadAction<StatusSnapshot>) {
      Object.assign(state, action.payload);
    },
    setStartError(state, action: PayloadAction<StartError | null>) {
      state.startError = action.payload;
    },
  },
});

/** A stored session never resumes: with no live session in this process, the system ended it. */
export function mergeStoredMonitor(
  stored: Partial<MonitorState>,
  current: MonitorState,
): MonitorState {
  if (current.status !== "stopped") return current;
  const { status = "stopped", stoppedBySystem = false } = stored;
  return {
    ...current,
    stoppedBySystem: stoppedBySystem || status !== "stopped",
  };
}

export const { startSession, endSession, setStatus, setStartError } =
  monitorSlice.actions;
export default monitorSlice.reducer;
