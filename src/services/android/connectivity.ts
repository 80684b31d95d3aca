import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";
import type { Connectivity } from "@/src/types/services";

export const connectivity: Connectivity = {
  isOnline: async () => (await getNetworkStateAsync()).isConnected === true,
  addListener: (listener) =>
    addNetworkStateListener(({ isConnected }) =>
      listener(isConnected === true),
    ),
};
