import { type AndroidSymbol, type SFSymbol, SymbolView } from "expo-symbols";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

const SYMBOLS = {
  add: { ios: "plus", android: "add" },
  back: { ios: "chevron.left", android: "arrow_back_ios_new" },
  backspace: { ios: "delete.left", android: "backspace" },
  check: { ios: "checkmark", android: "check" },
  clear: { ios: "xmark.circle", android: "cancel" },
  close: { ios: "xmark", android: "close" },
  crown: { ios: "crown", android: "crown" },
  delete: { ios: "trash", android: "delete" },
  dictionary: { ios: "book", android: "menu_book" },
  document: { ios: "doc.text", android: "description" },
  edit: { ios: "pencil", android: "edit" },
  error: { ios: "exclamationmark.circle", android: "error" },
  finish: { ios: "flag", android: "flag" },
  forward: { ios: "chevron.right", android: "arrow_forward_ios" },
  fullscreen: { ios: "viewfinder", android: "fullscreen" },
  mail: { ios: "envelope", android: "mail" },
  menu: { ios: "ellipsis", android: "more_horiz" },
  message: { ios: "message", android: "chat_bubble" },
  pause: { ios: "pause", android: "pause" },
  print: { ios: "printer", android: "print" },
  reopen: { ios: "lock.open", android: "lock_open" },
  reset: { ios: "arrow.counterclockwise", android: "replay" },
  search: { ios: "magnifyingglass", android: "search" },
  settings: { ios: "gearshape", android: "settings" },
  share: { ios: "square.and.arrow.up", android: "share" },
  start: { ios: "play", android: "play_arrow" },
  subtract: { ios: "minus", android: "remove" },
  timer: { ios: "timer", android: "timer" },
  trophy: { ios: "trophy", android: "trophy" },
  undo: { ios: "arrow.uturn.backward", android: "undo" },
} satisfies Record<string, { ios: SFSymbol; android: AndroidSymbol }>;

export type IconName = keyof typeof SYMBOLS;

type IconProps = { name: IconName; color: string; size?: number };

/**
 * Outside iOS, expo-symbols draws a text glyph. The wrapper keeps that glyph out of accessible
 * names, and the division by `fontScale` keeps it from growing out of its box.
 */
export function Icon({ name, color, size = 22 }: IconProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const { ios, android } = SYMBOLS[name];
  return (
    <View aria-hidden>
      <SymbolView
        name={{ ios, android, web: android }}
        tintColor={color}
        size={size / fontScale}
        style={[styles.symbol, { width: size, height: size }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  symbol: { alignItems: "center", justifyContent: "center" },
});
