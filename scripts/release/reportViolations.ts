/** Prints the outcome of a check, and sets exit code 1 when `violations` is not empty. */
export function reportViolations(checkName: string, violations: string[]): void {
  if (violations.length === 0) {
    console.log(`${checkName} passed`);
    return;
  }
  console.error([`${checkName} failed:`, ...violations].join("\n  "));
  process.exitCode = 1;
}
