import type { ReactNode } from "react";
import {
  ACTION_LABELS,
  CHANNEL_TEXT,
  WATCHDOG_TEXT,
} from "@/src/constants/strings/notifications";
import type { FakePhone } from "@/test/fakes/fakePhone";

/** What Android would show outside the app: notifications, system pages and the share sheet. */
export default function SystemOutput({
  phone,
}: {
  phone: FakePhone;
}): ReactNode {
  const { notifier, systemSettings, sharing } = phone;
  const { persistent, displayedWarning } = notifier;
  const sharedText = sharing.messages.at(-1);

  function pressNotification(): void {
    void notifier.emitEvent("bodyPressed");
    systemSettings.closePage();
  }

  return (
    <>
      <fieldset style={{ minHeight: 110 }}>
        <legend>Notifications</legend>
        {persistent && (
          <>
            <button onClick={pressNotification}>{persistent.text}</button>
            <div>
              {persistent.actions.map((action) => (
                <button
                  key={action}
                  onClick={() => void notifier.pressAction(action)}
                >
                  {ACTION_LABELS[action]}
                </button>
              ))}
            </div>
          </>
        )}
        {displayedWarning && (
          <button onClick={pressNotification}>
            {CHANNEL_TEXT.formatWarningName(displayedWarning)}
          </button>
        )}
        {notifier.isWatchdogDisplayed && (
          <button onClick={pressNotification}>{WATCHDOG_TEXT.title}</button>
        )}
      </fieldset>
      {systemSettings.currentPage && (
        <fieldset>
          <legend>System page: {systemSettings.currentPage}</legend>
          Set the answer under System, then press Open app.
        </fieldset>
      )}
      {sharedText && (
        <fieldset>
          <legend>Share sheet</legend>
          <pre>{sharedText}</pre>
        </fieldset>
      )}
    </>
  );
}
