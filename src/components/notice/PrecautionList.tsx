import type { ReactNode } from "react";
import { PRECAUTIONS } from "@/src/constants/strings/notice";
import IconText from "../common/IconText";

export default function PrecautionList(): ReactNode {
  return PRECAUTIONS.map(({ icon, text }) => (
    <IconText key={icon} icon={icon} variant="bodyLarge">
      {text}
    </IconText>
  ));
}
