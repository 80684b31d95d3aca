import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { SegmentedButtons } from "react-native-paper";
import { useAppTheme } from "@/src/hooks/useAppTheme";

/** The largest scale at which three "30 days" labels fit a 320 dp screen. */
const MAX_FONT_SCALE = 1.3;

interface Props<Value> {
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export default function SegmentedChoice<Value extends string | number>({
  options,
  value,
  onChange,
}: Props<Value>): ReactNode {
  const { colors } = useAppTheme();

  function handleValueChange(selectedValue: string): void {
    const selectedOption = options.find(
      (option) => String(option.value) === selectedValue,
    );
    if (selectedOption) onChange(selectedOption.value);
  }

  return (
    <SegmentedButtons
      value={String(value)}
      onValueChange={handleValueChange}
      // A solid fill marks the selection by brightness, not by hue alone.
      theme={{
        colors: {
          secondaryContainer: colors.primary,
          onSecondaryContainer: colors.onPrimary,
        },
      }}
      buttons={options.map((option) => ({
        value: String(option.value),
        label: option.label,
        style: styles.segment,
        labelStyle: styles.label,
        labelMaxFontSizeMultiplier: MAX_FONT_SCALE,
      }))}
    />
  );
}

const styles = StyleSheet.create({
  segment: { minWidth: 0 },
  // Makes a segment 48 dp high, and fits four labels on a 320 dp screen.
  label: { paddingVertical: 5, marginHorizontal: -12, maxWidth: "auto" },
});
