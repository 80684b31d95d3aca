import type { ReactNode } from "react";
import { AD_TEXT } from "@/src/constants/strings/today";
import AdBanner from "./AdBanner";

export default function PlaceholderBannerSlot(): ReactNode {
  return <AdBanner message={AD_TEXT.placeholder} />;
}
