import type { Subscription } from "@/src/types/device";

export class ListenerSet<Value> extends Set<(value: Value) => void> {
  addListener(listener: (value: Value) => void): Subscription {
    this.add(listener);
    return { remove: () => this.delete(listener) };
  }

  emitValue(value: Value): void {
    for (const listener of [...this]) listener(value);
  }
}
