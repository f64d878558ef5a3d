// A second implementation of the scoring rules for property tests. It must not import domain/.

const TURN_COUNT = 50;

/** The racks that generated games use, with their values. */
export const POINTS_BY_RACK: Record<string, number> = { Q: 10, AE: 2, "?": 0, "JK?": 13, "7": 7 };

type CellValue = { points: number; word: string | null } | null;
type Ending = { finalRacks: string[]; rackRule: "home" | "club" };

/** `cells` holds every cell in play order, and `focusIndex` is an index into it. */
type Grid = { cells: CellValue[]; focusIndex: number };

export type Command =
  | { type: "edit"; cell: { turn: number; seat: number } | "focused"; value: CellValue }
  | { type: "finish"; ending: Ending }
  | { type: "undo" | "reopen" | "relaunch" };

export type Scenario = { names: string[]; commands: Command[] };

/** `ending` is null while the game is in progress. */
type Model = { seatCount: number; grid: Grid; previousGrids: Grid[]; ending: Ending | null };

function editCell(model: Model, index: number, value: CellValue) {
  const previousValue = model.grid.cells[index];
  if (model.ending || JSON.stringify(value) === JSON.stringify(previousValue)) {
    return;
  }
  const grid = { cells: [...model.grid.cells], focusIndex: model.grid.focusIndex };
  grid.cells[index] = value;
  if (value === null) {
    grid.focusIndex = index;
  } else if (previousValue === null) {
    const nextEmptyIndex = grid.cells.indexOf(null, index);
    grid.focusIndex = nextEmptyIndex === -1 ? index : nextEmptyIndex;
  }
  model.previousGrids.push(model.grid);
  model.grid = grid;
}

function applyCommand(model: Model, command: Command) {
  switch (command.type) {
    case "edit": {
      const { cell, value } = command;
      const index =
        cell === "focused" ? model.grid.focusIndex : (cell.turn - 1) * model.seatCount + cell.seat;
      editCell(model, index, value);
      break;
    }
    case "undo":
      if (model.ending === null) {
        model.grid = model.previousGrids.pop() ?? model.grid;
      }
      break;
    case "finish":
      model.ending = command.ending;
      break;
    case "reopen":
      model.ending = null;
      break;
    case "relaunch":
      model.previousGrids = [];
      break;
  }
}

function applyRacks(totals: number[], { finalRacks, rackRule }: Ending) {
  const outSeat = finalRacks.indexOf("");
  finalRacks.forEach((rack, seat) => {
    const points = rack === "" ? 0 : POINTS_BY_RACK[rack];
    if (outSeat === -1) {
      totals[seat] -= points;
    } else if (rackRule === "club") {
      totals[outSeat] += 2 * points;
    } else {
      totals[seat] -= points;
      totals[outSeat] += points;
    }
  });
}

function getTotals({ seatCount, grid, ending }: Model) {
  const totals = Array.from({ length: seatCount }, () => 0);
  grid.cells.forEach((value, index) => {
    totals[index % seatCount] += value?.points ?? 0;
  });
  if (ending) {
    applyRacks(totals, ending);
  }
  return totals;
}

/** Returns the state that a new game must have after `commands`. */
export function getExpectedState({ names, commands }: Scenario) {
  const seatCount = names.length;
  const model: Model = {
    seatCount,
    grid: { cells: Array.from({ length: TURN_COUNT * seatCount }, () => null), focusIndex: 0 },
    previousGrids: [],
    ending: null,
  };
  commands.forEach((command) => applyCommand(model, command));

  const { cells, focusIndex } = model.grid;
  const totals = getTotals(model);
  const hasLeader = model.ending !== null || cells.some((value) => value !== null);
  const leaderNames = names.filter((_, seat) => hasLeader && totals[seat] === Math.max(...totals));
  return {
    cells,
    focusedCell: { turn: Math.floor(focusIndex / seatCount) + 1, seat: focusIndex % seatCount },
    status: model.ending ? "finished" : "in_progress",
    totals,
    leaderNames,
    winnerNames: leaderNames.length === 1 ? leaderNames : [],
    tiedNames: leaderNames.length > 1 ? leaderNames : [],
  };
}
