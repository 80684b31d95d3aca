import { Share } from "react-native";
import type { Sharing } from "@/src/types/services";

export const sharing: Sharing = {
  shareText: async (message) => {
    await Share.share({ message });
  },
};
