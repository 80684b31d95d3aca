import type { ErrorReporter } from "@/src/types/services";

/** Resolves true when `operation` succeeds. Otherwise reports its error and resolves false. */
export async function runReportingErrors(
  errorReporter: ErrorReporter,
  operation: () => Promise<void> | void,
): Promise<boolean> {
  try {
    await operation();
    return true;
  } catch (error) {
    errorReporter.report(error);
    return false;
  }
}
