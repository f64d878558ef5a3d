import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import {
  GUTTER,
  MAX_COLUMN_WIDTH,
  MIN_TALL_WINDOW_HEIGHT,
  MIN_WIDE_WINDOW_WIDTH,
} from "../constants/spacing";
import { MAX_FIXED_TEXT_SCALE } from "../constants/typography";

type WindowLayout = {
  /** True when two panes fit side by side, or when the window is too short to stack them. */
  isWide: boolean;
  isShort: boolean;
  /** A short, wide window, such as a phone in landscape. */
  isShortLandscape: boolean;
  hasLargeText: boolean;
  /** The window width without the safe-area insets and the gutters. */
  contentWidth: number;
  /** The window height without the safe-area insets. */
  contentHeight: number;
  /** The content width of a form, list or sheet. */
  columnWidth: number;
};

export function useWindowLayout(): WindowLayout {
  const { width, height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const contentWidth = width - insets.left - insets.right - 2 * GUTTER;
  const isShort = height < MIN_TALL_WINDOW_HEIGHT;
  const isShortLandscape = isShort && width > height;
  return {
    isWide: width >= MIN_WIDE_WINDOW_WIDTH || isShortLandscape,
    isShort,
    isShortLandscape,
    hasLargeText: fontScale > MAX_FIXED_TEXT_SCALE,
    contentWidth,
    contentHeight: height - insets.top - insets.bottom,
    columnWidth: Math.min(contentWidth, MAX_COLUMN_WIDTH - 2 * GUTTER),
  };
}
