import type { ErrorBoundaryProps } from "expo-router";
import { type ReactNode, useCallback } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { ToastHost } from "../components/notice/ToastHost";
import { ScreenStack } from "../components/screen/ScreenStack";
import { FatalErrorScreen } from "../components/status/FatalErrorScreen";
import { useServices } from "../contexts/ServicesContext";
import { SettingsProvider } from "../contexts/SettingsContext";
import { StoresContext } from "../contexts/StoresContext";
import { useAppFonts } from "../hooks/useAppFonts";
import { useAsyncResult } from "../hooks/useAsyncResult";
import { NewerSchemaError } from "../storage/migrations";

/** Puts Home beneath any route that a link opens. */
export const unstable_settings = { anchor: "index" };

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <FatalErrorScreen
      title="Something went wrong"
      description="Your saved games are safe."
      onRetry={retry}
    />
  );
}

export default function RootLayout(): ReactNode {
  const { openStores } = useServices();
  const areFontsSettled = useAppFonts();
  const startup = useAsyncResult(
    useCallback(async () => {
      const stores = await openStores();
      return { stores, settings: await stores.settingsStore.getSettings() };
    }, [openStores]),
  );

  // The splash screen stays visible until a ThemeProvider mounts.
  if (!areFontsSettled || startup.status === "loading") {
    return null;
  }
  if (startup.status === "failed") {
    return startup.error instanceof NewerSchemaError ? (
      <FatalErrorScreen
        title="Update Tallyword"
        description="A newer version saved your games. They are safe, and will open after you update the app."
        onRetry={startup.reload}
      />
    ) : (
      <FatalErrorScreen title="Couldn’t open your games" onRetry={startup.reload} />
    );
  }
  return (
    <GestureHandlerRootView>
      <StoresContext value={startup.value.stores}>
        <SettingsProvider initialSettings={startup.value.settings}>
          <ScreenStack />
          <ToastHost />
        </SettingsProvider>
      </StoresContext>
    </GestureHandlerRootView>
  );
}
