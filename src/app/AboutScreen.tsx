import type { ReactNode } from "react";
import GiraffeMessage from "@/src/components/common/GiraffeMessage";
import IconText from "@/src/components/common/IconText";
import Panel from "@/src/components/common/Panel";
import ScreenScrollView from "@/src/components/common/ScreenScrollView";
import Section from "@/src/components/common/Section";
import PrecautionList from "@/src/components/notice/PrecautionList";
import { APP_NAME } from "@/src/constants/strings/common";
import { ABOUT_TEXT } from "@/src/constants/strings/notice";
import { useRuntime } from "@/src/hooks/useRuntime";

export default function AboutScreen(): ReactNode {
  const { appVersion } = useRuntime().services.buildInfo;

  return (
    <ScreenScrollView>
      <GiraffeMessage
        band="good"
        title={APP_NAME}
        body={ABOUT_TEXT.formatVersion(appVersion)}
      />
      <Section title={ABOUT_TEXT.precautionsTitle}>
        <Panel>
          <PrecautionList />
        </Panel>
      </Section>
      <Section title={ABOUT_TEXT.privacyTitle}>
        <Panel>
          <IconText icon="lock-outline" variant="bodyLarge">
            {ABOUT_TEXT.privacyBody}
          </IconText>
        </Panel>
      </Section>
    </ScreenScrollView>
  );
}
