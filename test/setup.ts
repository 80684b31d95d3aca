import "react-native-gesture-handler/jestSetup";
import { setUpTests } from "react-native-reanimated";

jest.mock(
  "react-native-safe-area-context",
  () =>
    jest.requireActual<{ default: object }>(
      "react-native-safe-area-context/jest/mock",
    ).default,
);

setUpTests();

// The bottom sheet looks up a native view handle, which the test renderer cannot provide.
const logWarning = console.warn;
jest.spyOn(console, "warn").mockImplementation((...parameters: unknown[]) => {
  if (parameters[0] !== "Couldn't find the scrollable node handle id!") {
    logWarning(...parameters);
  }
});
