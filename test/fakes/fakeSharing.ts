import type { Sharing } from "@/src/types/services";
import { FaultInjector } from "./faultInjector";

export class FakeSharing implements Sharing {
  readonly faults = new FaultInjector<"shareText">();
  readonly messages: string[] = [];

  shareText(message: string): Promise<void> {
    return this.faults.runCall("shareText", () => {
      this.messages.push(message);
    });
  }
}
