import type { ReactNode } from "react";
import ActionButton from "@/src/components/common/ActionButton";
import ScreenScrollView from "@/src/components/common/ScreenScrollView";
import SecondaryText from "@/src/components/common/SecondaryText";
import Section from "@/src/components/common/Section";
import GuideCard from "@/src/components/help/GuideCard";
import { POWER_SAVER_TEXT } from "@/src/constants/strings/powerSaverHelp";
import { useRuntime } from "@/src/hooks/useRuntime";
import { useSystemActions } from "@/src/hooks/useSystemActions";
import { partitionGuides } from "@/src/lib/powerSaverGuides";

export default function PowerSaverHelpScreen(): ReactNode {
  const { manufacturer } = useRuntime().services.buildInfo;
  const { openSettingsPage } = useSystemActions();
  const { matchingGuide, otherGuides } = partitionGuides(manufacturer);

  return (
    <ScreenScrollView>
      <SecondaryText variant="bodyLarge">
        {POWER_SAVER_TEXT.introduction}
      </SecondaryText>
      <Section title={POWER_SAVER_TEXT.thisPhone}>
        <GuideCard guide={matchingGuide}>
          <ActionButton
            mode="contained"
            onPress={() => void openSettingsPage("app")}
          >
            {POWER_SAVER_TEXT.openAppSettings}
          </ActionButton>
        </GuideCard>
      </Section>
      <Section title={POWER_SAVER_TEXT.otherPhones}>
        {otherGuides.map((guide) => (
          <GuideCard key={guide.title} guide={guide} />
        ))}
      </Section>
      <SecondaryText variant="bodySmall">
        {POWER_SAVER_TEXT.credit}
      </SecondaryText>
    </ScreenScrollView>
  );
}
