import { SourceSerif4_400Regular } from "@expo-google-fonts/source-serif-4/400Regular";
import { SourceSerif4_400Regular_Italic } from "@expo-google-fonts/source-serif-4/400Regular_Italic";
import { SourceSerif4_600SemiBold } from "@expo-google-fonts/source-serif-4/600SemiBold";
import { SourceSerif4_700Bold } from "@expo-google-fonts/source-serif-4/700Bold";
import { useFonts } from "expo-font";

import { FONT_FAMILIES } from "../constants/typography";

const FONT_SOURCES = {
  [FONT_FAMILIES.regular]: SourceSerif4_400Regular,
  [FONT_FAMILIES.italic]: SourceSerif4_400Regular_Italic,
  [FONT_FAMILIES.semibold]: SourceSerif4_600SemiBold,
  [FONT_FAMILIES.bold]: SourceSerif4_700Bold,
};

/** Returns true once loading has settled. After a failure, text uses the system font. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts(FONT_SOURCES);
  return isLoaded || error !== null;
}
