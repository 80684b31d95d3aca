import { createAppRuntime, type AppRuntime } from "@/src/services/appRuntime";
import type {
  BuildInfo,
  KeyValueStorage,
  Services,
} from "@/src/types/services";
import { FakeAppVisibility } from "./fakeAppVisibility";
import { FakeConnectivity } from "./fakeConnectivity";
import { FakeDevice } from "./fakeDevice";
import { FakeErrorReporter } from "./fakeErrorReporter";
import { FakeNavigationBar } from "./fakeNavigationBar";
import { FakeNotifier } from "./fakeNotifier";
import { FakeOverlay } from "./fakeOverlay";
import { FakeSharing } from "./fakeSharing";
import { FakeStorage } from "./fakeStorage";
import { FakeSystemSettings } from "./fakeSystemSettings";
import type { VirtualClock } from "./virtualClock";

/** One fake per service, hosting the production runtime as a process that can be killed and launched again. */
export class FakePhone implements Services {
  readonly device: FakeDevice;
  readonly notifier: FakeNotifier;
  readonly overlay: FakeOverlay;
  readonly storage = new FakeStorage();
  readonly sharing = new FakeSharing();
  readonly connectivity = new FakeConnectivity();
  readonly appVisibility = new FakeAppVisibility();
  readonly systemSettings = new FakeSystemSettings(this.appVisibility);
  readonly navigationBar = new FakeNavigationBar();
  readonly errorReporter = new FakeErrorReporter();
  readonly buildInfo: BuildInfo = {
    appVersion: "1.0.0",
    androidVersion: "15",
    manufacturer: "samsung",
    model: "Simulator",
  };
  BannerSlot: Services["BannerSlot"] = () => null;
  /** Null while no process is running. */
  runtime: AppRuntime | null = null;
  killCount = 0;

  constructor(readonly clock: VirtualClock) {
    this.device = new FakeDevice(
      clock,
      this.appVisibility,
      () => this.notifier.isServiceRunning,
    );
    this.notifier = new FakeNotifier(clock, () => this.launchProcess());
    this.overlay = new FakeOverlay(clock);
  }

  /** Returns the running process's runtime, launching a process if there is none. */
  launchProcess(): AppRuntime {
    this.runtime ??= createAppRuntime({
      ...this,
      storage: this.createProcessStorage(),
    });
    return this.runtime;
  }

  killProcess(): void {
    this.runtime = null;
    this.killCount += 1;
    this.appVisibility.listeners.clear();
    this.storage.faults.discardStalledCalls();
    this.device.handleProcessKill();
    this.notifier.handleProcessKill();
    this.overlay.handleProcessKill();
  }

  /** redux-persist's JS timer outlives a simulated kill, so writes from a killed process never finish. */
  private createProcessStorage(): KeyValueStorage {
    const { storage, killCount } = this;
    return {
      getItem: (key) => storage.getItem(key),
      getAllKeys: () => storage.getAllKeys(),
      multiRemove: (keys) => storage.multiRemove(keys),
      setItem: (key, value) =>
        killCount === this.killCount
          ? storage.setItem(key, value)
          : new Promise(() => {}),
    };
  }
}
