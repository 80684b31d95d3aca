import type { ErrorReporter } from "@/src/types/services";

/** Reports to the device log. The app uses no crash service. */
export const errorReporter: ErrorReporter = {
  report: (error) => {
    try {
      console.error(error);
    } catch {
      // Callers report from their own error paths, and there is no other destination.
    }
  },
};
