/** Makes a fake's asynchronous methods reject or stall on request. */
export class FaultInjector<Method extends string> {
  private readonly rejectingMethods = new Set<Method>();
  private readonly stalledCallsByMethod = new Map<Method, (() => void)[]>();

  rejectCalls(method: Method): void {
    this.rejectingMethods.add(method);
  }

  /** Calls to other methods still finish, and so overtake the stalled ones. */
  stallCalls(method: Method): void {
    this.stalledCallsByMethod.set(method, []);
  }

  /** Stalled calls finish in reverse order. */
  clearFaults(): void {
    const stalledCalls = [...this.stalledCallsByMethod.values()].flat();
    this.stalledCallsByMethod.clear();
    this.rejectingMethods.clear();
    for (const resumeCall of stalledCalls.reverse()) resumeCall();
  }

  /** A killed process never finishes its stalled calls. */
  discardStalledCalls(): void {
    this.stalledCallsByMethod.clear();
  }

  async runCall<Result>(
    method: Method,
    operation: () => Result,
  ): Promise<Result> {
    const stalledCalls = this.stalledCallsByMethod.get(method);
    // A native call never takes effect in the caller's stack frame.
    await new Promise<void>((resolve) => {
      if (stalledCalls) stalledCalls.push(resolve);
      else resolve();
    });
    if (this.rejectingMethods.has(method))
      throw new Error(`Injected fault in ${method}`);
    return operation();
  }
}
