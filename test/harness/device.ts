import { act, fireEventAsync } from "@testing-library/react-native";
import {
  AppState,
  type AppStateStatus,
  DeviceEventEmitter,
  Dimensions,
  Platform,
  ScrollView,
  TextInput,
  useColorScheme,
  View,
} from "react-native";
import { useReducedMotion } from "react-native-reanimated/mock";

import { waitForTransition } from "./clock";
import type { Element } from "./queries";

type WindowMetrics = { width: number; height: number; fontScale?: number };

export const SMALL_PHONE = { width: 320, height: 568 };
export const PHONE = { width: 390, height: 844 };
export const LANDSCAPE_PHONE = { width: 844, height: 390 };
export const TABLET = { width: 1180, height: 820 };

const LIST_ITEM_HEIGHT = 154;

const appStateListeners = new Set<(status: AppStateStatus) => void>();

/** A virtualized list shows no item until it has measured its viewport and its items. */
function measureView(this: View, onMeasured: (...frame: number[]) => void) {
  onMeasured(0, 0, PHONE.width, this instanceof ScrollView ? PHONE.height : LIST_ITEM_HEIGHT, 0, 0);
}

/** Simulates a phone in portrait with the default system settings. */
export async function resetDevice() {
  jest.mocked(View.prototype.measure).mockImplementation(measureView);
  jest.mocked(AppState.addEventListener).mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  setSystemColorScheme("light");
  setReduceMotion(false);
  await setWindow(PHONE);
}

export async function setWindow({ fontScale = 1, ...size }: WindowMetrics) {
  const metrics = { ...size, fontScale, scale: 2 };
  await act(async () => Dimensions.set({ window: metrics, screen: metrics }));
}

export async function setAppState(status: AppStateStatus) {
  await act(async () => appStateListeners.forEach((listener) => listener(status)));
}

/** Takes effect at the next launch. */
export function setSystemColorScheme(scheme: "light" | "dark") {
  jest.mocked(useColorScheme).mockReturnValue(scheme);
}

/** Takes effect at the next launch. */
export function setReduceMotion(isEnabled: boolean) {
  jest.mocked(useReducedMotion).mockReturnValue(isEnabled);
}

export async function pressAndroidBack() {
  await act(async () => DeviceEventEmitter.emit("hardwareBackPress"));
  await waitForTransition();
}

export async function showKeyboard(height: number) {
  const eventName = Platform.OS === "ios" ? "keyboardWillShow" : "keyboardDidShow";
  const endCoordinates = { height, screenY: Dimensions.get("window").height - height };
  await act(async () => DeviceEventEmitter.emit(eventName, { endCoordinates }));
}

/** Jest has no layout engine, so a component learns its size only from this event. */
export async function fireLayout(element: Element, size: { width: number; height: number }) {
  await fireEventAsync(element, "layout", {
    nativeEvent: { layout: { x: 0, y: 0, ...size } },
    persist: jest.fn(),
  });
}

/** Scrolls the virtualized list that contains `element` to the item at `index`. */
export async function scrollList(element: Element, index: number) {
  const contentOffset = { x: 0, y: index * LIST_ITEM_HEIGHT };
  await fireEventAsync.scroll(element, {
    nativeEvent: { contentOffset, layoutMeasurement: PHONE },
  });
  await waitForTransition();
}

/** Returns the accessible name of the last text field that the app focused. */
export function getFocusedFieldName() {
  return jest.mocked(TextInput.prototype.focus).mock.contexts.at(-1)?.props["aria-label"];
}
