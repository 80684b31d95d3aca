import { dequal } from "dequal/lite";
import type { DeviceSensors, UpdateOptions } from "@/src/types/device";
import type { ErrorReporter } from "@/src/types/services";
import { runReportingErrors } from "./runReportingErrors";

/** Passes update options to the device when they change, or when the previous call was rejected. */
export class UpdateScheduler {
  private options: UpdateOptions | null = null;
  private needsRetry = false;
  private lastCall = Promise.resolve(true);

  constructor(
    private readonly device: DeviceSensors,
    private readonly errorReporter: ErrorReporter,
  ) {}

  get areSensorsRequested(): boolean {
    return this.options?.sensorsEnabled ?? false;
  }

  /** Null stops the updates. */
  setOptions(options: UpdateOptions | null): void {
    if (!this.needsRetry && dequal(options, this.options)) return;
    this.options = options;
    this.needsRetry = false;
    this.lastCall = this.applyOptions(options);
  }

  /** Resolves false when the device rejected the latest options. */
  waitUntilApplied(): Promise<boolean> {
    return this.lastCall;
  }

  private async applyOptions(options: UpdateOptions | null): Promise<boolean> {
    const succeeded = await runReportingErrors(this.errorReporter, () =>
      options ? this.device.startUpdates(options) : this.device.stopUpdates(),
    );
    if (!succeeded) this.needsRetry = true;
    return succeeded;
  }
}
