import Ionicons from "@expo/vector-icons/Ionicons";
import { IBMPlexSans_400Regular } from "@expo-google-fonts/ibm-plex-sans/400Regular";
import { IBMPlexSans_500Medium } from "@expo-google-fonts/ibm-plex-sans/500Medium";
import { IBMPlexSans_600SemiBold } from "@expo-google-fonts/ibm-plex-sans/600SemiBold";
import { IBMPlexSans_700Bold } from "@expo-google-fonts/ibm-plex-sans/700Bold";
import { useFonts } from "expo-font";
import {
  DarkTheme,
  type ErrorBoundaryProps,
  type NativeStackNavigationOptions,
  Stack,
  ThemeProvider,
} from "expo-router";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { type ReactNode, useEffect } from "react";
import { ErrorScreen } from "@/components/app/ErrorScreen";
import { Colors } from "@/constants/colors";
import { FontFamily } from "@/constants/fonts";

/** Keeps the Gallery under a screen that a link opens. */
export const unstable_settings = { anchor: "index" };

const FONTS = {
  ...Ionicons.font,
  [FontFamily.regular]: IBMPlexSans_400Regular,
  [FontFamily.medium]: IBMPlexSans_500Medium,
  [FontFamily.semibold]: IBMPlexSans_600SemiBold,
  [FontFamily.bold]: IBMPlexSans_700Bold,
};

const THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: Colors.background },
};

const SCREEN_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  // From iOS 26 a swipe anywhere goes back by default, which would take over a pan on the drawing.
  fullScreenGestureEnabled: false,
};

const SHEET_ROUTES = [
  "cards",
  "consequences",
  "eicas",
  "font-license",
  "part/[componentId]",
  "parts/[cardId]",
  "reset-progress",
  "step",
];

const SHEET_OPTIONS: NativeStackNavigationOptions = {
  presentation: "transparentModal",
  animation: "fade",
  animationDuration: 180,
};

export function ErrorBoundary(props: ErrorBoundaryProps): ReactNode {
  return <ErrorScreen {...props} />;
}

export default function RootLayout(): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (isReady) {
      hideSplashScreen();
    }
  }, [isReady]);

  if (!isReady) {
    return null;
  }
  return (
    <ThemeProvider value={THEME}>
      <StatusBar style="light" />
      <Stack screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name="index" />
        {SHEET_ROUTES.map((name) => (
          <Stack.Screen key={name} name={name} options={SHEET_OPTIONS} />
        ))}
      </Stack>
    </ThemeProvider>
  );
}
