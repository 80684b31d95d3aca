import { createContext, useContext } from "react";

type ShowSnackbar = (message: string) => void;

export const SnackbarContext = createContext<ShowSnackbar | null>(null);

export function useSnackbar(): ShowSnackbar {
  const showSnackbar = useContext(SnackbarContext);
  if (!showSnackbar) throw new Error("useSnackbar requires a SnackbarProvider");
  return showSnackbar;
}
