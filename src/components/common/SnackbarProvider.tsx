import {
  useCallback,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from "react";
import { StyleSheet } from "react-native";
import { Snackbar } from "react-native-paper";
import { SnackbarContext } from "@/src/hooks/useSnackbar";

const DURATION_MS = 4000;
const TAB_BAR_HEIGHT = 80;

export default function SnackbarProvider({
  children,
}: PropsWithChildren): ReactNode {
  const [snackbar, setSnackbar] = useState({
    id: 0,
    message: "",
    isVisible: false,
  });
  const showSnackbar = useCallback((message: string) => {
    setSnackbar(({ id }) => ({ id: id + 1, message, isVisible: true }));
  }, []);

  return (
    <SnackbarContext value={showSnackbar}>
      {children}
      <Snackbar
        // A new key restarts the timeout for each message.
        key={snackbar.id}
        visible={snackbar.isVisible}
        duration={DURATION_MS}
        onDismiss={() => setSnackbar({ ...snackbar, isVisible: false })}
        wrapperStyle={styles.wrapper}
      >
        {snackbar.message}
      </Snackbar>
    </SnackbarContext>
  );
}

const styles = StyleSheet.create({
  // Touches pass through, so that a message never blocks the control panel under it.
  wrapper: { bottom: TAB_BAR_HEIGHT, pointerEvents: "none" },
});
