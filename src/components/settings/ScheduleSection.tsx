import type { ReactNode } from "react";
import { SCHEDULE_SETTINGS_TEXT } from "@/src/constants/strings/settings";
import { useSnackbar } from "@/src/hooks/useSnackbar";
import { useAppSelector, useUpdateSettings } from "@/src/hooks/useStore";
import { formatMinuteOfDay } from "@/src/lib/localTime";
import Panel from "../common/Panel";
import Section from "../common/Section";
import SettingSwitchRow from "./SettingSwitchRow";
import TimeRow from "./TimeRow";

export default function ScheduleSection(): ReactNode {
  const dailyPauseOn = useAppSelector((state) => state.settings.dailyPauseOn);
  const startMinute = useAppSelector(
    (state) => state.settings.dailyPauseStartMinute,
  );
  const endMinute = useAppSelector(
    (state) => state.settings.dailyPauseEndMinute,
  );
  const updateSettings = useUpdateSettings();
  const showSnackbar = useSnackbar();
  const endTime = formatMinuteOfDay(endMinute);

  function savePeriod(
    dailyPauseStartMinute: number,
    dailyPauseEndMinute: number,
  ): void {
    if (dailyPauseStartMinute === dailyPauseEndMinute) {
      showSnackbar(SCHEDULE_SETTINGS_TEXT.sameTime);
    } else {
      updateSettings({ dailyPauseStartMinute, dailyPauseEndMinute });
    }
  }

  return (
    <Section title={SCHEDULE_SETTINGS_TEXT.section}>
      <Panel containsRows>
        <SettingSwitchRow
          settingName="stationarySleepOn"
          icon="table-furniture"
        />
        <SettingSwitchRow settingName="dailyPauseOn" icon="weather-night" />
        {dailyPauseOn && (
          <>
            <TimeRow
              icon="clock-start"
              title={SCHEDULE_SETTINGS_TEXT.start}
              description={formatMinuteOfDay(startMinute)}
              minuteOfDay={startMinute}
              onChange={(minute) => savePeriod(minute, endMinute)}
            />
            <TimeRow
              icon="clock-end"
              title={SCHEDULE_SETTINGS_TEXT.end}
              description={
                endMinute < startMinute
                  ? SCHEDULE_SETTINGS_TEXT.formatNextDay(endTime)
                  : endTime
              }
              minuteOfDay={endMinute}
              onChange={(minute) => savePeriod(startMinute, minute)}
            />
          </>
        )}
      </Panel>
    </Section>
  );
}
