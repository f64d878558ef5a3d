import { router, useIsFocused } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { BUTTON_HEIGHT, SMALL_GAP } from "../../constants/spacing";
import { useGame, useGameState } from "../../contexts/GameContext";
import { useSheetControls } from "../../contexts/SheetContext";
import { getFocusedCell, isLastTurnFilled } from "../../domain/entries";
import { useEntryActions } from "../../hooks/useEntryActions";
import { Button } from "../button/Button";
import { IconButton } from "../button/IconButton";
import { TransitionGuard } from "../screen/TransitionGuard";

/** Undo and the main button of the Scoreboard and the table view. */
export function GameFooter(): ReactNode {
  const game = useGame();
  const canUndo = useGameState((state) => state.activeGame.undoStack.length > 0);
  const isFocused = useIsFocused();
  const { openSheet, returnFocusRef } = useSheetControls();
  const { undoLastEdit } = useEntryActions();

  if (game.status === "finished") {
    return (
      <TransitionGuard>
        <Button
          icon="trophy"
          label="Results"
          onPress={() => router.navigate(`/game/${game.id}/results`)}
        />
      </TransitionGuard>
    );
  }

  const mainAction = isLastTurnFilled(game)
    ? { label: "Finish game", onPress: () => openSheet({ name: "finish" }) }
    : {
        label: `Enter ${game.players[game.activeSeat].name}’s points`,
        onPress: () => openSheet({ name: "entry", cell: getFocusedCell(game) }),
      };
  return (
    <TransitionGuard>
      <View style={styles.row}>
        <IconButton
          icon="undo"
          accessibleName="Undo"
          size={BUTTON_HEIGHT}
          disabled={!canUndo}
          onPress={undoLastEdit}
        />
        <Button ref={isFocused ? returnFocusRef : null} style={styles.mainButton} {...mainAction} />
      </View>
    </TransitionGuard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SMALL_GAP },
  mainButton: { flex: 1 },
});
