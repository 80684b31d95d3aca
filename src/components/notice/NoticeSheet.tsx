import { useState, type ReactNode } from "react";
import { NOTICE_TEXT } from "@/src/constants/strings/notice";
import { useAppSelector, useUpdateSettings } from "@/src/hooks/useStore";
import ActionButton from "../common/ActionButton";
import GiraffeMessage from "../common/GiraffeMessage";
import Sheet from "../common/Sheet";
import PrecautionList from "./PrecautionList";

/** Back closes the sheet without acknowledging it, so it opens again at the next launch. */
export default function NoticeSheet(): ReactNode {
  const isAcknowledged = useAppSelector(
    (state) => state.settings.noticeAcknowledged,
  );
  const updateSettings = useUpdateSettings();
  const [isDismissed, setIsDismissed] = useState(false);
  if (isAcknowledged || isDismissed) return null;

  return (
    <Sheet closesOnGesture={false} onDismiss={() => setIsDismissed(true)}>
      <GiraffeMessage
        band="good"
        title={NOTICE_TEXT.title}
        body={NOTICE_TEXT.summary}
      />
      <PrecautionList />
      <ActionButton
        mode="contained"
        onPress={() => updateSettings({ noticeAcknowledged: true })}
      >
        {NOTICE_TEXT.acknowledge}
      </ActionButton>
    </Sheet>
  );
}
