import { type ReactNode, useDeferredValue, useEffect } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";

import { GRID_LABEL_WIDTH, GRID_ROW_HEIGHT } from "../../constants/spacing";
import { useGame, useGameState } from "../../contexts/GameContext";
import { useColors } from "../../contexts/ThemeContext";
import { getChangedCells } from "../../domain/entries";
import { MAX_TURN_COUNT } from "../../domain/game";
import { getTurnCount, summarizeGame } from "../../domain/gameSummary";
import { getGridRows } from "../../domain/gridRows";
import { useCellPressHandler } from "../../hooks/useCellPressHandler";
import { useScrollToRange } from "../../hooks/useScrollToRange";
import { Card } from "../card/Card";
import { SaveFailureNotice } from "../notice/SaveFailureNotice";
import { AdjustmentsRow } from "./AdjustmentsRow";
import { NamesRow } from "./NamesRow";
import { TotalsRow } from "./TotalsRow";
import { TurnRow } from "./TurnRow";

/** The part of the row below the focused one that stays in view. */
const NEXT_ROW_VISIBLE_RATIO = 0.5;

/** The 50 turns, which scroll between the fixed rows of names and totals. */
export function ScoreGrid({ width }: { width: number }): ReactNode {
  const colors = useColors();
  const game = useGame();
  // A pending write marks no cell: cells are compared with the saved game only after a failure.
  const savedGameAfterFailure = useGameState((state) =>
    state.failedSaveCount > 0 ? state.savedGame : null,
  );
  const handleCellPress = useCellPressHandler();
  const { scrollViewProps, scrollToRange } = useScrollToRange();
  const windowHeight = useWindowDimensions().height;

  const summary = summarizeGame(game);
  const rows = getGridRows(
    game,
    savedGameAfterFailure ? getChangedCells(game, savedGameAfterFailure) : [],
  );
  const cellWidth = (width - GRID_LABEL_WIDTH) / game.players.length;
  const focusedTurn = getTurnCount(summary);
  // The rows below the window render in a second pass, so that they do not delay opening a game.
  const visibleRowCount = Math.max(focusedTurn + 1, Math.ceil(windowHeight / GRID_ROW_HEIGHT));
  const rowCount = useDeferredValue(MAX_TURN_COUNT, visibleRowCount);
  const activeColumnStyle = {
    left: GRID_LABEL_WIDTH + game.activeSeat * cellWidth,
    width: cellWidth,
    backgroundColor: colors.highlightBackground,
  };

  useEffect(() => {
    const lastVisibleTurn = Math.min(MAX_TURN_COUNT, focusedTurn + NEXT_ROW_VISIBLE_RATIO);
    scrollToRange((focusedTurn - 1) * GRID_ROW_HEIGHT, lastVisibleTurn * GRID_ROW_HEIGHT);
  }, [focusedTurn, game.activeSeat, scrollToRange]);

  return (
    <Card style={styles.grid}>
      <View style={styles.body}>
        {game.status === "in_progress" && <View style={[styles.activeColumn, activeColumnStyle]} />}
        <NamesRow players={game.players} />
        <ScrollView {...scrollViewProps}>
          {rows.slice(0, rowCount).map((cells, rowIndex) => (
            <TurnRow
              key={rowIndex}
              cells={cells}
              cellWidth={cellWidth}
              onPressCell={handleCellPress}
            />
          ))}
        </ScrollView>
        <SaveFailureNotice style={styles.notice} />
      </View>
      <AdjustmentsRow summary={summary} cellWidth={cellWidth} />
      <TotalsRow summary={summary} cellWidth={cellWidth} />
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, gap: 0, padding: 0 },
  body: { flex: 1 },
  activeColumn: { position: "absolute", top: 0, bottom: 0 },
  notice: { padding: 6 },
});
