export function getSum(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Formats a negative `points` value with U+2212 MINUS SIGN. */
export function formatPoints(points: number): string {
  return String(points).replace("-", "−");
}

export function formatSignedPoints(points: number): string {
  return points > 0 ? `+${points}` : formatPoints(points);
}

/** Formats `average` with one decimal digit. */
export function formatAverage(average: number): string {
  // Rounding first avoids "-0.0", which toFixed returns for values such as -0.04.
  return (Math.round(average * 10) / 10).toFixed(1).replace("-", "−");
}

/** Returns "1 turn" or "2 turns". `noun` must have a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${formatPoints(count)} ${noun}${count === 1 ? "" : "s"}`;
}
