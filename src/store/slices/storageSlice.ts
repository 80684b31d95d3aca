import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { StorageFault } from "@/src/types/model";

interface StorageState {
  isRehydrated: boolean;
  faults: StorageFault[];
  /** True from the repair of invalid content until the user dismisses the message. */
  contentRepaired: boolean;
}

const initialState: StorageState = {
  isRehydrated: false,
  faults: [],
  contentRepaired: false,
};

const storageSlice = createSlice({
  name: "storage",
  initialState,
  reducers: {
    finishRehydration(state) {
      state.isRehydrated = true;
    },
    setStorageFaults(state, action: PayloadAction<StorageFault[]>) {
      state.faults = action.payload;
    },
    setContentRepaired(state, action: PayloadAction<boolean>) {
      state.contentRepaired = action.payload;
    },
  },
});

export const { finishRehydration, setStorageFaults, setContentRepaired } =
  storageSlice.actions;
export default storageSlice.reducer;
