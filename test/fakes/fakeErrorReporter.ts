import type { ErrorReporter } from "@/src/types/services";

export class FakeErrorReporter implements ErrorReporter {
  readonly errors: unknown[] = [];

  readonly report = (error: unknown): void => {
    this.errors.push(error);
  };
}
