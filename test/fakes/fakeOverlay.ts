import type { Overlay } from "@/src/types/device";
import { FaultInjector } from "./faultInjector";
import type { VirtualClock } from "./virtualClock";

export class FakeOverlay implements Overlay {
  readonly faults = new FaultInjector<"showBanner" | "hideBanner">();
  permissionGranted = false;
  canAddWindow = true;
  private banner: { message: string; expiryMs: number } | null = null;

  constructor(private readonly clock: VirtualClock) {}

  get displayedMessage(): string | null {
    return this.banner && this.clock.elapsedRealtimeMs < this.banner.expiryMs
      ? this.banner.message
      : null;
  }

  hasPermission(): boolean {
    return this.permissionGranted;
  }

  showBanner(message: string, durationMs: number): Promise<boolean> {
    return this.faults.runCall("showBanner", () => {
      if (!this.permissionGranted || !this.canAddWindow) return false;
      this.banner = {
        message,
        expiryMs: this.clock.elapsedRealtimeMs + durationMs,
      };
      return true;
    });
  }

  hideBanner(): Promise<void> {
    return this.faults.runCall("hideBanner", () => this.removeWindow());
  }

  removeWindow(): void {
    this.banner = null;
  }

  handleProcessKill(): void {
    this.faults.discardStalledCalls();
    this.removeWindow();
  }
}
