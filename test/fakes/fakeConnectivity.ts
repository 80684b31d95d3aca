import type { Subscription } from "@/src/types/device";
import type { Connectivity } from "@/src/types/services";
import { ListenerSet } from "./listenerSet";

export class FakeConnectivity implements Connectivity {
  private readonly listeners = new ListenerSet<boolean>();
  online = true;

  isOnline(): Promise<boolean> {
    return Promise.resolve(this.online);
  }

  addListener(listener: (isOnline: boolean) => void): Subscription {
    return this.listeners.addListener(listener);
  }

  setOnline(isOnline: boolean): void {
    this.online = isOnline;
    this.listeners.emitValue(isOnline);
  }
}
