import type { HostInstance } from "react-native";

import type { ThemePreference } from "../domain/settings";
import type { DictionaryStore } from "../storage/dictionaryStore";
import type { Stores } from "../storage/stores";
import type { ShareServices } from "./shareServices";

export type HapticKind = "keyPress" | "confirmation" | "expiry";

export type Confirmation = {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive: boolean;
};

/** The storage and device effects that an entry point or a test supplies. */
export type Services = ShareServices & {
  openStores: () => Promise<Stores>;
  openDictionaryStore: () => Promise<DictionaryStore>;
  createId: () => string;
  playChime: () => Promise<void>;
  stopChime: () => void;
  triggerHaptic: (kind: HapticKind) => Promise<void>;
  setKeepAwake: (isEnabled: boolean) => Promise<void>;
  /** Resolves to false when the user cancels or dismisses the dialog. */
  confirmAction: (confirmation: Confirmation) => Promise<boolean>;
  announceText: (text: string) => void;
  moveScreenReaderFocus: (element: HostInstance) => void;
  /** Makes native views, such as the keyboard and dialogs, follow `theme`. */
  setColorScheme: (theme: ThemePreference) => void;
  setRootBackgroundColor: (color: string) => Promise<void>;
  hideSplashScreen: () => void;
};
