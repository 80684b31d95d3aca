import type { Persistence } from "@/src/store/persistence/persistence";
import { createAppStore, type AppStore } from "@/src/store/store";
import type { Services } from "@/src/types/services";
import { MonitorController } from "./monitorController";
import { runReportingErrors } from "./runReportingErrors";

/** Everything that lives as long as the process, with or without a React tree. */
export interface AppRuntime {
  services: Services;
  store: AppStore;
  persistence: Persistence;
  controller: MonitorController;
}

/** Also runs when a delivered watchdog starts the process in the background, so it cancels no notification. */
export function createAppRuntime(services: Services): AppRuntime {
  const { store, persistence } = createAppStore(
    services.storage,
    services.errorReporter,
  );
  const controller = new MonitorController(services, store, persistence);

  async function applyRetention(): Promise<void> {
    await persistence.waitForRehydration();
    await persistence.applyRetention(services.device.getState());
    await persistence.flushWrites();
  }

  void runReportingErrors(services.errorReporter, applyRetention);
  // The service can keep one process alive for weeks, so opening the app counts as a start-up too.
  services.appVisibility.addListener((isVisible) => {
    if (isVisible) {
      void runReportingErrors(services.errorReporter, applyRetention);
    }
  });

  return { services, store, persistence, controller };
}
