import { StatusBar } from "expo-status-bar";
import { createContext, type ReactNode, useEffect } from "react";
import { useColorScheme } from "react-native";

import { COLORS_BY_SCHEME, type ThemeColors } from "../constants/colors";
import type { ThemePreference } from "../domain/settings";
import { useRequiredContext } from "../hooks/useRequiredContext";
import { useServices } from "./ServicesContext";

const ThemeContext = createContext<ThemeColors | null>(null);

type ThemeProviderProps = { theme: ThemePreference; children: ReactNode };

/** Also hides the splash screen, so that the first visible frame has the right theme. */
export function ThemeProvider({ theme, children }: ThemeProviderProps): ReactNode {
  const { setColorScheme, setRootBackgroundColor, hideSplashScreen } = useServices();
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const scheme = theme === "system" ? systemScheme : theme;
  const colors = COLORS_BY_SCHEME[scheme];

  useEffect(() => {
    setColorScheme(theme);
  }, [setColorScheme, theme]);

  useEffect(() => {
    // The root view shows behind the screens during a rotation.
    void setRootBackgroundColor(colors.screenBackground);
  }, [setRootBackgroundColor, colors]);

  useEffect(() => {
    hideSplashScreen();
  }, [hideSplashScreen]);

  return (
    <ThemeContext value={colors}>
      <StatusBar style={scheme === "dark" ? "light" : "dark"} />
      {children}
    </ThemeContext>
  );
}

export function useColors(): ThemeColors {
  return useRequiredContext(ThemeContext, "ThemeContext");
}
