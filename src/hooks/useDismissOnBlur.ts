import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

/** Closes a sheet or dialog when a notification tap or a link navigates away from its screen. */
export function useDismissOnBlur(onDismiss: () => void): void {
  const navigation = useNavigation();
  useEffect(
    () => navigation.addListener("blur", onDismiss),
    [navigation, onDismiss],
  );
}
