import type { Subscription } from "@/src/types/device";
import type { AppVisibility } from "@/src/types/services";
import { ListenerSet } from "./listenerSet";

export class FakeAppVisibility implements AppVisibility {
  readonly listeners = new ListenerSet<boolean>();
  private visible = true;

  isVisible(): boolean {
    return this.visible;
  }

  addListener(listener: (isVisible: boolean) => void): Subscription {
    return this.listeners.addListener(listener);
  }

  setVisible(isVisible: boolean): void {
    if (isVisible === this.visible) return;
    this.visible = isVisible;
    this.listeners.emitValue(isVisible);
  }
}
