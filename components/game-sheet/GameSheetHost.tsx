import { useNavigation } from "expo-router";
import { type ReactNode, useEffect, useMemo, useRef, useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import { useActiveGameStore } from "../../contexts/GameContext";
import { useServices } from "../../contexts/ServicesContext";
import { type Sheet, SheetContext, type SheetControls } from "../../contexts/SheetContext";
import { getLastEntryMode } from "../../domain/entryDraft";
import { BottomSheet } from "../bottom-sheet/BottomSheet";
import { DictionarySheet } from "../dictionary/DictionarySheet";
import { EntrySheet } from "../entry-sheet/EntrySheet";
import { FinishSheet } from "../finish-sheet/FinishSheet";
import { GameMenu } from "./GameMenu";
import { RenameSheet } from "./RenameSheet";
import { TimerLengthSheet } from "./TimerLengthSheet";

/** `activeSheet` stays set while the sheet closes, so that its content remains visible. */
type SheetState = { activeSheet: Sheet | null; isOpen: boolean; onClosed?: () => void };

const CLOSED_STATE: SheetState = { activeSheet: null, isOpen: false };

/** Mounts the game's one `BottomSheet` over `children`, and provides its controls. */
export function GameSheetHost({ children }: { children: ReactNode }): ReactNode {
  const navigation = useNavigation();
  const store = useActiveGameStore();
  const { moveScreenReaderFocus } = useServices();
  const returnFocusRef = useRef<View>(null);
  const [{ activeSheet, isOpen, onClosed }, setSheetState] = useState(CLOSED_STATE);
  const [entryMode, setEntryMode] = useState(() => getLastEntryMode(store.getState().savedGame));

  const controls = useMemo<SheetControls>(
    () => ({
      returnFocusRef,
      openSheet: (sheet) =>
        setSheetState((state) =>
          state.activeSheet ? state : { activeSheet: sheet, isOpen: true },
        ),
      closeSheet: (callback) => {
        Keyboard.dismiss();
        setSheetState((state) =>
          state.isOpen ? { ...state, isOpen: false, onClosed: callback } : state,
        );
      },
    }),
    [],
  );

  // On iOS, an edge swipe would leave the game and discard the input in the sheet.
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: activeSheet === null });
  }, [navigation, activeSheet]);

  function handleClosed(): void {
    setSheetState(CLOSED_STATE);
    if (onClosed) {
      onClosed();
    } else if (returnFocusRef.current) {
      moveScreenReaderFocus(returnFocusRef.current);
    }
  }

  return (
    <SheetContext value={controls}>
      <View aria-hidden={isOpen} collapsable={false} style={styles.routes}>
        {children}
      </View>
      <BottomSheet
        isOpen={isOpen}
        onRequestClose={() => controls.closeSheet()}
        onClosed={handleClosed}
      >
        {activeSheet?.name === "entry" && (
          <EntrySheet cell={activeSheet.cell} lastMode={entryMode} onModeChange={setEntryMode} />
        )}
        {activeSheet?.name === "menu" && <GameMenu />}
        {activeSheet?.name === "rename" && <RenameSheet />}
        {activeSheet?.name === "timerLength" && <TimerLengthSheet />}
        {activeSheet?.name === "finish" && <FinishSheet />}
        {activeSheet?.name === "dictionary" && <DictionarySheet />}
      </BottomSheet>
    </SheetContext>
  );
}

const styles = StyleSheet.create({
  routes: { flex: 1 },
});
