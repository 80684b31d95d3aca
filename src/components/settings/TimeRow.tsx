import { useState, type ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import {
  en,
  registerTranslation,
  TimePickerModal,
} from "react-native-paper-dates";
import { COMMON_TEXT } from "@/src/constants/strings/common";
import { SCHEDULE_SETTINGS_TEXT } from "@/src/constants/strings/settings";
import { HOURS_PER_DAY } from "@/src/constants/time";
import { useDismissOnBlur } from "@/src/hooks/useDismissOnBlur";
import Chevron from "../common/Chevron";
import ListRow from "../common/ListRow";

registerTranslation("en", en);

/** The picker's clock face has this fixed width. Narrower screens start with the keyboard input. */
const CLOCK_PICKER_WIDTH = 328;

interface Props {
  icon: string;
  title: string;
  description: string;
  minuteOfDay: number;
  onChange: (minuteOfDay: number) => void;
}

export default function TimeRow({
  minuteOfDay,
  onChange,
  ...rowProps
}: Props): ReactNode {
  const { width } = useWindowDimensions();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  useDismissOnBlur(closePicker);

  function closePicker(): void {
    setIsPickerVisible(false);
  }

  function confirmTime({
    hours,
    minutes,
  }: {
    hours: number;
    minutes: number;
  }): void {
    closePicker();
    // The picker can return hour 24 for midnight, and a typed fraction such as ".5".
    onChange((Math.floor(hours) % HOURS_PER_DAY) * 60 + Math.floor(minutes));
  }

  return (
    <>
      <ListRow
        {...rowProps}
        trailing={<Chevron />}
        onPress={() => setIsPickerVisible(true)}
      />
      {isPickerVisible && (
        <TimePickerModal
          visible
          use24HourClock
          locale="en"
          label={rowProps.title}
          cancelLabel={COMMON_TEXT.cancel}
          confirmLabel={SCHEDULE_SETTINGS_TEXT.save}
          defaultInputType={width < CLOCK_PICKER_WIDTH ? "keyboard" : "picker"}
          hours={Math.floor(minuteOfDay / 60)}
          minutes={minuteOfDay % 60}
          onConfirm={confirmTime}
          onDismiss={closePicker}
        />
      )}
    </>
  );
}
