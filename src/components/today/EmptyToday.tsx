import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { TODAY_TEXT } from "@/src/constants/strings/today";
import type { AppNavigation } from "@/src/types/navigation";
import ActionButton from "../common/ActionButton";
import GiraffeMessage from "../common/GiraffeMessage";
import Panel from "../common/Panel";

export default function EmptyToday(): ReactNode {
  const navigation = useNavigation<AppNavigation>();

  return (
    <Panel>
      <GiraffeMessage
        band="good"
        title={TODAY_TEXT.emptyTitle}
        body={TODAY_TEXT.emptyBody}
      />
      <ActionButton
        mode="contained"
        onPress={() => navigation.navigate("Monitor")}
      >
        {TODAY_TEXT.goToMonitor}
      </ActionButton>
    </Panel>
  );
}
