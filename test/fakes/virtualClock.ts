export interface VirtualTimer {
  /** Monotonic time of the next run. `Infinity` cancels the timer, as does each run. */
  dueMs: number;
  run: () => Promise<void> | void;
}

/** The phone's two clocks and its native timers, independent of JS timers. */
export class VirtualClock {
  elapsedRealtimeMs = 0;
  utcOffsetMinutes = 0;
  private bootEpochMs: number;
  private readonly timers: VirtualTimer[] = [];

  /** `flushPromises` resolves once the microtask queue is empty. Node and browsers provide it differently. */
  constructor(
    epochMs: number,
    readonly flushPromises: () => Promise<void>,
  ) {
    this.bootEpochMs = epochMs;
  }

  get epochMs(): number {
    return this.bootEpochMs + this.elapsedRealtimeMs;
  }

  shiftWallClock(deltaMs: number): void {
    this.bootEpochMs += deltaMs;
  }

  /** Timers that are due together run in the order of their creation. */
  createTimer(run: VirtualTimer["run"]): VirtualTimer {
    const timer = { dueMs: Infinity, run };
    this.timers.push(timer);
    return timer;
  }

  async advanceTime(durationMs: number): Promise<void> {
    const endMs = this.elapsedRealtimeMs + durationMs;
    await this.flushPromises();
    for (
      let timer = this.findNextTimer(endMs);
      timer;
      timer = this.findNextTimer(endMs)
    ) {
      this.elapsedRealtimeMs = timer.dueMs;
      timer.dueMs = Infinity;
      await timer.run();
    }
    this.elapsedRealtimeMs = endMs;
  }

  private findNextTimer(endMs: number): VirtualTimer | undefined {
    let nextTimer: VirtualTimer | undefined;
    for (const timer of this.timers) {
      if (timer.dueMs <= endMs && timer.dueMs < (nextTimer?.dueMs ?? Infinity))
        nextTimer = timer;
    }
    return nextTimer;
  }
}
