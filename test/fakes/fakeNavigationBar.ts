import type { IconStyle, SystemNavigationBar } from "@/src/types/services";

export class FakeNavigationBar implements SystemNavigationBar {
  iconStyle: IconStyle | null = null;

  setIconStyle(style: IconStyle): void {
    this.iconStyle = style;
  }
}
