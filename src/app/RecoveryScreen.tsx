import type { ReactNode } from "react";
import type { FallbackProps } from "react-error-boundary";
import ActionButton from "@/src/components/common/ActionButton";
import CenteredScreen from "@/src/components/common/CenteredScreen";
import GiraffeMessage from "@/src/components/common/GiraffeMessage";
import { COMMON_TEXT, RECOVERY_TEXT } from "@/src/constants/strings/common";

export default function RecoveryScreen({
  resetErrorBoundary,
}: FallbackProps): ReactNode {
  return (
    <CenteredScreen>
      <GiraffeMessage band="lookingDown" {...RECOVERY_TEXT} />
      <ActionButton mode="contained" onPress={() => resetErrorBoundary()}>
        {COMMON_TEXT.tryAgain}
      </ActionButton>
    </CenteredScreen>
  );
}
