import { compareCells, getEntryMatrix, getFocusedCell, isSameCell } from "./entries";
import type { Cell, Game } from "./game";
import { formatCount } from "./numbers";

/** Everything that one grid cell displays. All fields are primitives, for shallow comparison. */
export type GridCell = Cell & {
  playerName: string;
  points: number | null;
  word: string | null;
  isFocused: boolean;
  /** True for an empty cell before the focus. */
  isSkipped: boolean;
  isUnsaved: boolean;
};

/** Returns the 50 rows of the grid. A finished game has no focused or skipped cell. */
export function getGridRows(game: Game, unsavedCells: Cell[]): GridCell[][] {
  const focusedCell = getFocusedCell(game);
  const isInProgress = game.status === "in_progress";
  return getEntryMatrix(game).map((row, rowIndex) =>
    row.map((entry, seat) => {
      const cell = { turn: rowIndex + 1, seat };
      return {
        turn: cell.turn,
        seat,
        playerName: game.players[seat].name,
        points: entry?.points ?? null,
        word: entry?.word ?? null,
        isFocused: isInProgress && isSameCell(cell, focusedCell),
        isSkipped: isInProgress && entry === null && compareCells(cell, focusedCell) < 0,
        isUnsaved: unsavedCells.some((unsavedCell) => isSameCell(unsavedCell, cell)),
      };
    }),
  );
}

/** Returns the accessible name of a cell: "Ana, turn 1, 24 points". */
export function describeGridCell({ playerName, turn, points, word, isUnsaved }: GridCell): string {
  const pointsText = points === null ? "empty" : formatCount(points, "point");
  return [playerName, `turn ${turn}`, pointsText, isUnsaved && "unsaved", word]
    .filter(Boolean)
    .join(", ");
}
