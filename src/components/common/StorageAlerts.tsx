import type { ReactNode } from "react";
import { COMMON_TEXT, STORAGE_TEXT } from "@/src/constants/strings/common";
import { useRuntime } from "@/src/hooks/useRuntime";
import { useAppSelector } from "@/src/hooks/useStore";
import { setContentRepaired } from "@/src/store/slices/storageSlice";
import AlertCard from "./AlertCard";

export default function StorageAlerts(): ReactNode {
  const { store, persistence } = useRuntime();
  const { faults, contentRepaired } = useAppSelector((state) => state.storage);
  const retryAction = {
    label: COMMON_TEXT.tryAgain,
    onPress: () => void persistence.flushWrites(),
  };

  return (
    <>
      {faults.map((fault) => (
        <AlertCard
          key={fault}
          kind="error"
          {...STORAGE_TEXT[fault]}
          actions={fault === "newerFormat" ? undefined : [retryAction]}
        />
      ))}
      {contentRepaired && (
        <AlertCard
          kind="error"
          {...STORAGE_TEXT.contentRepaired}
          actions={[
            {
              label: COMMON_TEXT.dismiss,
              onPress: () => store.dispatch(setContentRepaired(false)),
            },
          ]}
        />
      )}
    </>
  );
}
