import { formatStatus } from "@/src/lib/statusText";
import { useRuntime } from "./useRuntime";
import { useSelectorWhileVisible } from "./useStore";

export function useStatusText(): string {
  const { device } = useRuntime().services;
  const monitor = useSelectorWhileVisible((state) => state.monitor);
  return formatStatus(monitor, device.getState().utcOffsetMinutes);
}
