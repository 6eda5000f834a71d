import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Literata_400Regular } from "@expo-google-fonts/literata/400Regular";
import { Literata_700Bold } from "@expo-google-fonts/literata/700Bold";
import Ionicons from "@expo/vector-icons/Ionicons";

// Imported by subpath, because a package's index would bundle every weight.
const textFonts = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Literata_400Regular,
  Literata_700Bold,
};

export type FontName = keyof typeof textFonts;

export const fonts = { ...textFonts, ...Ionicons.font };
