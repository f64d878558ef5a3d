import { createContext, type RefObject } from "react";
import type { View } from "react-native";

import type { Cell } from "../domain/game";
import { useRequiredContext } from "../hooks/useRequiredContext";

export type Sheet =
  | { name: "entry"; cell: Cell }
  | { name: "menu" | "rename" | "timerLength" | "finish" | "dictionary" };

export type SheetControls = {
  openSheet: (sheet: Sheet) => void;
  /** Calls `onClosed` once the closing animation has ended. */
  closeSheet: (onClosed?: () => void) => void;
  /** The element that receives the screen reader's focus when a sheet has closed. */
  returnFocusRef: RefObject<View | null>;
};

export const SheetContext = createContext<SheetControls | null>(null);

/** The returned functions keep their identity between renders. */
export function useSheetControls(): SheetControls {
  return useRequiredContext(SheetContext, "SheetContext");
}
