import type { RackRule } from "./game";

export type ThemePreference = "system" | "light" | "dark";

export type Settings = {
  theme: ThemePreference;
  sound: boolean;
  haptics: boolean;
  defaultTimerSeconds: number;
  resetTimerOnAdvance: boolean;
  defaultRackRule: RackRule;
};

export const DEFAULT_SETTINGS: Settings = {
  theme: "system",
  sound: true,
  haptics: true,
  defaultTimerSeconds: 120,
  resetTimerOnAdvance: false,
  defaultRackRule: "home",
};
