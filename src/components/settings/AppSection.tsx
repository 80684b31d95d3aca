import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { SCREEN_TITLES } from "@/src/constants/strings/common";
import {
  APP_SETTINGS_TEXT,
  THEME_OPTIONS,
} from "@/src/constants/strings/settings";
import { useAppSelector, useUpdateSettings } from "@/src/hooks/useStore";
import type { AppNavigation } from "@/src/types/navigation";
import Chevron from "../common/Chevron";
import ListRow from "../common/ListRow";
import Panel from "../common/Panel";
import Section from "../common/Section";
import SegmentedChoice from "../common/SegmentedChoice";
import ControlRow from "./ControlRow";
import DeleteRecordsRow from "./DeleteRecordsRow";

export default function AppSection(): ReactNode {
  const navigation = useNavigation<AppNavigation>();
  const theme = useAppSelector((state) => state.settings.theme);
  const updateSettings = useUpdateSettings();

  return (
    <Section title={APP_SETTINGS_TEXT.section}>
      <Panel containsRows>
        <ControlRow
          icon="theme-light-dark"
          title={APP_SETTINGS_TEXT.theme}
          description={APP_SETTINGS_TEXT.themeDescriptions[theme]}
        >
          <SegmentedChoice
            options={THEME_OPTIONS}
            value={theme}
            onChange={(value) => updateSettings({ theme: value })}
          />
        </ControlRow>
        <ListRow
          icon="information-outline"
          title={SCREEN_TITLES.about}
          description={APP_SETTINGS_TEXT.about}
          trailing={<Chevron />}
          onPress={() => navigation.navigate("About")}
        />
        <DeleteRecordsRow />
      </Panel>
    </Section>
  );
}
