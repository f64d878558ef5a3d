import type { GameEnding, Player } from "./game";
import { getTilePoints, removeAccents } from "./letters";
import { getSum } from "./numbers";

const MAX_RACK_TILE_COUNT = 7;
const MAX_RACK_POINTS = 999;

export function isNumericRack(rack: string): boolean {
  return /^\d+$/.test(rack);
}

/** Normalizes typed text to the format of `Player.finalRack`. An invalid text yields "". */
export function parseRack(text: string): { rack: string; errorMessage: string | null } {
  const normalizedText = removeAccents(text).trim();
  if (isNumericRack(normalizedText)) {
    const points = Number(normalizedText);
    return points > MAX_RACK_POINTS
      ? { rack: "", errorMessage: `Enter at most ${MAX_RACK_POINTS} points` }
      : { rack: String(points), errorMessage: null };
  }
  const letters = normalizedText.replace(/[\s,]/g, "");
  if (/[^A-Za-z?]/.test(letters)) {
    return { rack: "", errorMessage: "Use A to Z with ? for a blank, or one number" };
  }
  if (letters.length > MAX_RACK_TILE_COUNT) {
    return { rack: "", errorMessage: `A rack holds at most ${MAX_RACK_TILE_COUNT} tiles` };
  }
  return { rack: letters.toUpperCase(), errorMessage: null };
}

function getRackPoints(rack: string): number {
  return isNumericRack(rack) ? Number(rack) : getSum(rack.split("").map(getTilePoints));
}

function countEmptyRacks(racks: string[]): number {
  return racks.filter((rack) => rack === "").length;
}

/** Either every rack is empty, or at most one is. */
export function isValidRackSet(racks: string[]): boolean {
  const emptyRackCount = countEmptyRacks(racks);
  return emptyRackCount <= 1 || emptyRackCount === racks.length;
}

/** Returns the seat that went out: the one with the only empty rack. */
export function getOutSeat(racks: string[]): number | null {
  return countEmptyRacks(racks) === 1 ? racks.indexOf("") : null;
}

/** Returns the points that each seat gains or loses, or null when every rack is empty. */
export function getRackAdjustments({ finalRacks, rackRule }: GameEnding): number[] | null {
  if (countEmptyRacks(finalRacks) === finalRacks.length) {
    return null;
  }
  const rackPoints = finalRacks.map(getRackPoints);
  const rackPointsSum = getSum(rackPoints);
  const outSeat = getOutSeat(finalRacks);
  if (rackRule === "club" && outSeat !== null) {
    return rackPoints.map((_, seat) => (seat === outSeat ? 2 * rackPointsSum : 0));
  }
  // Subtraction yields 0 for a rack of blanks, where negation would yield -0.
  return rackPoints.map((points, seat) => (seat === outSeat ? rackPointsSum : 0 - points));
}

/** Explains to the user how `rackRule` applies to `finalRacks`. */
export function describeEnding({ finalRacks, rackRule }: GameEnding, players: Player[]): string {
  if (countEmptyRacks(finalRacks) === 0) {
    return "Nobody went out, so each player loses their own tiles.";
  }
  const outSeat = getOutSeat(finalRacks);
  const outName = outSeat === null ? "Whoever went out" : players[outSeat].name;
  return rackRule === "home"
    ? `Each player loses their own tiles. ${outName} gains them all.`
    : `${outName} gains twice the tiles left. Nobody loses any.`;
}
