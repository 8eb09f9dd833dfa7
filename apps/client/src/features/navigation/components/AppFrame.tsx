import { JetBrainsMono_400Regular } from "@expo-google-fonts/jetbrains-mono/400Regular";
import { JetBrainsMono_700Bold } from "@expo-google-fonts/jetbrains-mono/700Bold";
import { FontDisplay, useFonts } from "expo-font";
import { DefaultTheme, Slot, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { type ReactNode, useEffect, useMemo } from "react";
import { Platform, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { NoticeHost } from "@/components/NoticeHost";
import { InputRoot } from "@/features/navigation/components/InputRoot";
import { useOfflineCopy } from "@/features/navigation/hooks/useOfflineCopy";
import { useSavedWork } from "@/features/navigation/hooks/useSavedWork";
import { FONT_NAMES } from "@/lib/theme/fonts";
import { useTheme } from "@/lib/theme/useTheme";
import { useLanguage } from "@/lib/useStrings";

const FONT_FILES = {
  [FONT_NAMES.regular]: { uri: JetBrainsMono_400Regular, display: FontDisplay.SWAP },
  [FONT_NAMES.bold]: { uri: JetBrainsMono_700Bold, display: FontDisplay.SWAP },
};
const WEB = Platform.OS === "web";

export function AppFrame(): ReactNode {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const ready = useSavedWork() && (WEB || fontsLoaded || fontError !== null);
  const { top, left, right } = useSafeAreaInsets();
  const language = useLanguage();
  // The navigators' own light grey would flash in the dark.
  const background = useTheme().gray[2];
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
    [background],
  );
  useOfflineCopy();

  useEffect(() => {
    if (WEB) document.documentElement.lang = language;
  }, [language]);

  return (
    <InputRoot>
      <View
        role="main"
        className="bg-gray-2 flex-1"
        style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
      >
        <ThemeProvider value={theme}>{ready && <Slot />}</ThemeProvider>
      </View>
      <NoticeHost />
      <StatusBar style="auto" />
    </InputRoot>
  );
}
