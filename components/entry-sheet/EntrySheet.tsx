import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { GAP } from "../../constants/spacing";
import { useGame } from "../../contexts/GameContext";
import { useSheetControls } from "../../contexts/SheetContext";
import { getEntry } from "../../domain/entries";
import {
  createEntryDraft,
  type EntryMode,
  getDraftValue,
  validateDraft,
  validateDraftRange,
} from "../../domain/entryDraft";
import type { Cell, EntryValue } from "../../domain/game";
import { type KeypadKey, reduceKeypad } from "../../domain/keypad";
import { useEntryActions } from "../../hooks/useEntryActions";
import { useHaptics } from "../../hooks/useHaptics";
import { useWindowLayout } from "../../hooks/useWindowLayout";
import { ButtonPair } from "../button/ButtonPair";
import { TransitionGuard } from "../screen/TransitionGuard";
import { ScrollColumn } from "../scroll-column/ScrollColumn";
import { type Segment, SegmentedControl } from "../segmented-control/SegmentedControl";
import { WordCalculator } from "../word-calculator/WordCalculator";
import { EntrySummary } from "./EntrySummary";
import { Keypad } from "./Keypad";

const MODE_SEGMENTS: Segment<EntryMode>[] = [
  { value: "points", label: "Points" },
  { value: "word", label: "Word" },
];

type EntrySheetProps = { cell: Cell; lastMode: EntryMode; onModeChange: (mode: EntryMode) => void };

/** Edits one cell, with the keypad or the word calculator. */
export function EntrySheet({ cell, lastMode, onModeChange }: EntrySheetProps): ReactNode {
  const game = useGame();
  const { editEntry } = useEntryActions();
  const { closeSheet } = useSheetControls();
  const triggerHaptic = useHaptics();
  const isSideBySide = useWindowLayout().isShortLandscape;
  const [draft, setDraft] = useState(() => createEntryDraft(getEntry(game, cell), lastMode));
  const [hasSubmitted, setHasSubmitted] = useState(false);

  function setMode(mode: EntryMode): void {
    setDraft({ ...draft, mode });
    onModeChange(mode);
  }

  function pressKey(key: KeypadKey): void {
    triggerHaptic("keyPress");
    setDraft((current) => ({ ...current, keypad: reduceKeypad(current.keypad, key) }));
  }

  function clearDraft(): void {
    triggerHaptic("keyPress");
    setDraft(createEntryDraft(null, draft.mode));
    setHasSubmitted(false);
  }

  function saveValue(value: EntryValue | null): void {
    triggerHaptic("confirmation");
    editEntry(cell, value);
    closeSheet();
  }

  function submitDraft(): void {
    if (validateDraft(draft) === null) {
      saveValue(getDraftValue(draft));
    } else {
      setHasSubmitted(true);
    }
  }

  const errorMessage = hasSubmitted ? validateDraft(draft) : validateDraftRange(draft);
  const summary = <EntrySummary cell={cell} draft={draft} errorMessage={errorMessage} />;
  const modeControl = (
    <SegmentedControl
      accessibleName="Entry method"
      segments={MODE_SEGMENTS}
      value={draft.mode}
      onChange={setMode}
    />
  );

  // The editor keeps its position in the tree in both layouts, so a rotation keeps its state.
  return (
    <View style={[styles.sheet, isSideBySide && styles.sideBySide]}>
      {!isSideBySide && summary}
      <ScrollColumn style={isSideBySide && styles.pane}>
        {!isSideBySide && modeControl}
        {draft.mode === "points" ? (
          <Keypad onPressKey={pressKey} onPass={() => saveValue({ points: 0, word: null })} />
        ) : (
          <WordCalculator play={draft.play} onChange={(play) => setDraft({ ...draft, play })} />
        )}
      </ScrollColumn>
      <View style={isSideBySide && styles.pane}>
        {isSideBySide && (
          <ScrollColumn>
            {summary}
            {modeControl}
          </ScrollColumn>
        )}
        <TransitionGuard>
          <ButtonPair
            secondary={{ label: "Clear", onPress: clearDraft }}
            primary={{ label: "Done", onPress: submitDraft }}
          />
        </TransitionGuard>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: { flexShrink: 1, gap: GAP },
  sideBySide: { flexDirection: "row" },
  pane: { flex: 1 },
});
