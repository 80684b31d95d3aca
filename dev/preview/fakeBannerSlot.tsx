import type { ComponentType, ReactNode } from "react";
import AdBanner from "@/src/components/today/AdBanner";

export function createFakeBannerSlot(isFilled: () => boolean): ComponentType {
  return function FakeBannerSlot(): ReactNode {
    return <AdBanner message={isFilled() ? "Sample advertisement" : null} />;
  };
}
