import type { ReactNode } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Provider as StoreProvider } from "react-redux";
import SnackbarProvider from "@/src/components/common/SnackbarProvider";
import { RuntimeContext } from "@/src/hooks/useRuntime";
import type { AppRuntime } from "@/src/services/appRuntime";
import RecoveryScreen from "./RecoveryScreen";
import RootNavigator from "./RootNavigator";
import ThemeProvider from "./ThemeProvider";

export default function App({ runtime }: { runtime: AppRuntime }): ReactNode {
  return (
    <RuntimeContext value={runtime}>
      <StoreProvider store={runtime.store}>
        <SafeAreaProvider>
          <ThemeProvider>
            <ErrorBoundary
              FallbackComponent={RecoveryScreen}
              onError={runtime.services.errorReporter.report}
            >
              <SnackbarProvider>
                <RootNavigator />
              </SnackbarProvider>
            </ErrorBoundary>
          </ThemeProvider>
        </SafeAreaProvider>
      </StoreProvider>
    </RuntimeContext>
  );
}
