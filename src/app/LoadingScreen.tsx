import type { ReactNode } from "react";
import CenteredScreen from "@/src/components/common/CenteredScreen";
import GiraffeMessage from "@/src/components/common/GiraffeMessage";
import { APP_NAME, COMMON_TEXT } from "@/src/constants/strings/common";

export default function LoadingScreen(): ReactNode {
  return (
    <CenteredScreen>
      <GiraffeMessage band="good" title={APP_NAME} body={COMMON_TEXT.loading} />
    </CenteredScreen>
  );
}
