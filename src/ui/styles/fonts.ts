/** One family per font file. The expo-font plugin embeds the files, so no font loads at run time. */
export const FONT_FAMILIES = {
  regular: "Nunito_400Regular",
  bold: "Nunito_700Bold",
  extraBold: "Nunito_800ExtraBold",
};
