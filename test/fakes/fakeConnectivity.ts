import type { Subscription } from "@/src/types/device";
import type { Connectivity } from "@/src/types/services";
import { FaultInjector } from "./faultInjector";
import { ListenerSet } from "./listenerSet";

export class FakeConnectivity implements Connectivity {
  readonly faults = new FaultInjector<"isOnline">();
  private readonly listeners = new ListenerSet<boolean>();
  online = true;

  isOnline(): Promise<boolean> {
    return this.faults.runCall("isOnline", () => this.online);
  }

  addListener(listener: (isOnline: boolean) => void): Subscription {
    return this.listeners.addListener(listener);
  }

  setOnline(isOnline: boolean): void {
    this.online = isOnline;
    this.listeners.emitValue(isOnline);
  }
}
