import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { GRID_ROW_HEIGHT } from "../../constants/spacing";
import { useColors } from "../../contexts/ThemeContext";
import type { Cell } from "../../domain/game";
import type { GridCell } from "../../domain/gridRows";
import { FixedText } from "../text/FixedText";
import { gridStyles } from "./gridStyles";
import { ScoreCell } from "./ScoreCell";

type TurnRowProps = { cells: GridCell[]; cellWidth: number; onPressCell: (cell: Cell) => void };

function TurnRowContent({ cells, cellWidth, onPressCell }: TurnRowProps): ReactNode {
  const colors = useColors();
  const isCurrent = cells.some((cell) => cell.isFocused);
  return (
    <View
      style={[
        gridStyles.row,
        styles.row,
        { borderColor: colors.divider },
        isCurrent && { backgroundColor: colors.highlightBackground },
      ]}
    >
      <View aria-hidden style={gridStyles.labelColumn}>
        <FixedText
          variant="caption"
          weight={isCurrent ? "bold" : "regular"}
          color={isCurrent ? "textPrimary" : "textMuted"}
        >
          {cells[0].turn}
        </FixedText>
      </View>
      {cells.map((cell) => (
        <ScoreCell key={cell.seat} cell={cell} width={cellWidth} onPress={onPressCell} />
      ))}
    </View>
  );
}

function areCellsEqual(first: GridCell, second: GridCell): boolean {
  const secondValues = Object.values(second);
  return Object.values(first).every((value, index) => value === secondValues[index]);
}

function arePropsEqual(previous: TurnRowProps, next: TurnRowProps): boolean {
  return (
    previous.cellWidth === next.cellWidth &&
    previous.onPressCell === next.onPressCell &&
    previous.cells.every((cell, seat) => areCellsEqual(cell, next.cells[seat]))
  );
}

/** Memoized, so that an edit renders the one or two rows that changed instead of all 50. */
export const TurnRow = memo(TurnRowContent, arePropsEqual);

const styles = StyleSheet.create({
  row: { height: GRID_ROW_HEIGHT, borderBottomWidth: 1 },
});
