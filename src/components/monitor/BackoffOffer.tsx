import type { ReactNode } from "react";
import { BACKOFF_OFFER_TEXT } from "@/src/constants/strings/monitor";
import { useAppSelector, useUpdateSettings } from "@/src/hooks/useStore";
import AlertCard from "../common/AlertCard";

export default function BackoffOffer(): ReactNode {
  const isDue = useAppSelector(
    (state) => state.settings.backoffOffer === "due",
  );
  const updateSettings = useUpdateSettings();
  if (!isDue) return null;

  const { title, body, accept, decline } = BACKOFF_OFFER_TEXT;
  return (
    <AlertCard
      kind="suggestion"
      title={title}
      body={body}
      actions={[
        { label: accept, onPress: () => updateSettings({ backoffOn: true }) },
        {
          label: decline,
          onPress: () => updateSettings({ backoffOffer: "answered" }),
        },
      ]}
    />
  );
}
