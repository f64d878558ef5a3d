import { createContext, type ReactNode, useRef, useState } from "react";

import type { Settings } from "../domain/settings";
import { useRequiredContext } from "../hooks/useRequiredContext";
import { hideToast, showSaveError } from "../services/toast";
import { useStores } from "./StoresContext";
import { ThemeProvider } from "./ThemeContext";

type SettingsContextValue = {
  settings: Settings;
  /** Applies `changes` at once. They stay in effect if the write fails. */
  updateSettings: (changes: Partial<Settings>) => void;
};

const SettingsContext = createContext<SettingsContextValue | null>(null);

type SettingsProviderProps = { initialSettings: Settings; children: ReactNode };

export function SettingsProvider({ initialSettings, children }: SettingsProviderProps): ReactNode {
  const { settingsStore } = useStores();
  const [settings, setSettings] = useState(initialSettings);
  // A retry reads this ref, so it never writes the settings of an earlier render.
  const latestSettingsRef = useRef(initialSettings);

  function saveSettings(): void {
    hideToast();
    settingsStore.saveSettings(latestSettingsRef.current).catch(() => showSaveError(saveSettings));
  }

  function updateSettings(changes: Partial<Settings>): void {
    latestSettingsRef.current = { ...latestSettingsRef.current, ...changes };
    setSettings(latestSettingsRef.current);
    saveSettings();
  }

  return (
    <SettingsContext value={{ settings, updateSettings }}>
      <ThemeProvider theme={settings.theme}>{children}</ThemeProvider>
    </SettingsContext>
  );
}

export function useSettings(): SettingsContextValue {
  return useRequiredContext(SettingsContext, "SettingsContext");
}
