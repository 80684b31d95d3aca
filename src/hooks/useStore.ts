import { useDispatch, useSelector } from "react-redux";
import { updateSettings } from "@/src/store/slices/settingsSlice";
import type { RootState } from "@/src/store/store";
import type { Settings } from "@/src/types/model";
import { useIsScreenVisible } from "./useIsScreenVisible";

export const useAppSelector = useSelector.withTypes<RootState>();

/** Keeps its last value while the screen is hidden, so background monitoring causes no render. */
export function useSelectorWhileVisible<Value>(
  selector: (state: RootState) => Value,
): Value {
  const isVisible = useIsScreenVisible();
  return useAppSelector(
    selector,
    (previous, next) => !isVisible || previous === next,
  );
}

export function useIsStarted(): boolean {
  return useAppSelector((state) => state.monitor.status !== "stopped");
}

export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const dispatch = useDispatch();
  return (changes) => dispatch(updateSettings(changes));
}
