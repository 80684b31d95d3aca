import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { isPossibleClockJump } from "@/src/lib/retention";
import { createEmptyRecord } from "@/src/lib/statistics";
import type { DayRecord, DayRecordsByDate, LocalDate } from "@/src/types/model";

export interface RecordsState {
  days: DayRecordsByDate;
  lastStartupAt: number | null;
  /** The last start-up at which the wall clock may have been wrong. */
  clockJumpAt: number | null;
}

const initialState: RecordsState = {
  days: {},
  lastStartupAt: null,
  clockJumpAt: null,
};

const recordsSlice = createSlice({
  name: "records",
  initialState,
  reducers: {
    addToDayRecord(state, action: PayloadAction<DayRecord>) {
      addIncrement(state.days, action.payload);
    },
    deleteRecordsBefore(state, action: PayloadAction<LocalDate>) {
      for (const date of Object.keys(state.days)) {
        if (date < action.payload) delete state.days[date];
      }
    },
    clearRecords(state) {
      state.days = {};
    },
    recordStartup(state, action: PayloadAction<number>) {
      if (isPossibleClockJump(state.lastStartupAt, action.payload)) {
        state.clockJumpAt = action.payload;
      }
      state.lastStartupAt = action.payload;
    },
  },
});

function addIncrement(days: DayRecordsByDate, increment: DayRecord): void {
  const record = days[increment.date] ?? createEmptyRecord(increment.date);
  days[increment.date] = {
    date: increment.date,
    monitoredSec: record.monitoredSec + increment.monitoredSec,
    belowSec: record.belowSec + increment.belowSec,
    warningCount: record.warningCount + increment.warningCount,
    updatedAt: increment.updatedAt,
  };
}

/** Adds the totals that were recorded while the row was unreadable to the stored ones. */
export function mergeStoredRecords(
  stored: Partial<RecordsState>,
  current: RecordsState,
): RecordsState {
  const days = { ...stored.days };
  for (const record of Object.values(current.days)) addIncrement(days, record);
  return { ...current, ...stored, days };
}

export const {
  addToDayRecord,
  deleteRecordsBefore,
  clearRecords,
  recordStartup,
} = recordsSlice.actions;
export default recordsSlice.reducer;
