// uuid requires crypto.getRandomValues, which Hermes lacks.
import "react-native-get-random-values";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { setBackgroundColorAsync } from "expo-system-ui";
import { AccessibilityInfo, Appearance } from "react-native";
import { v4 as createId } from "uuid";

import { playChime, stopChime } from "./chime";
import { confirmAction } from "./confirmAction";
import { openDictionaryStore } from "./dictionary";
import { openStores } from "./gamesDatabase";
import { triggerHaptic } from "./haptics";
import { setKeepAwake } from "./keepAwake";
import { composeMail } from "./mail";
import { printHtml } from "./print";
import type { Services } from "./services";
import { sharePdf, shareText } from "./share";
import { composeSms } from "./sms";

export const deviceServices: Services = {
  openStores,
  openDictionaryStore,
  createId,
  playChime,
  stopChime,
  triggerHaptic,
  setKeepAwake,
  confirmAction,
  // Without `queue`, VoiceOver drops an announcement that coincides with a focus change.
  announceText: (text) =>
    AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true }),
  moveScreenReaderFocus: (element) => AccessibilityInfo.sendAccessibilityEvent(element, "focus"),
  setColorScheme: (theme) => Appearance.setColorScheme(theme === "system" ? "unspecified" : theme),
  setRootBackgroundColor: setBackgroundColorAsync,
  hideSplashScreen,
  composeSms,
  composeMail,
  printHtml,
  shareText,
  sharePdf,
};
