export const TIMER_STEP_SECONDS = 30;
export const MAX_TIMER_SECONDS = 600;

/** `deadlineMs`, `expiredAtMs` and every `nowMs` are readings of one monotonic clock. */
export type Timer = { durationMs: number } & (
  | { status: "idle" }
  | { status: "running"; deadlineMs: number }
  | { status: "paused"; remainingMs: number }
  /** `expiredAtMs` is null when the timer had expired before the game was opened. */
  | { status: "expired"; expiredAtMs: number | null }
);

/** "advance" restores the full time for the next player, and runs unless the timer was stopped. */
export type TimerAction = "start" | "pause" | "expire" | "reset" | "advance";

/** Rebuilds a timer from its saved fields. A timer that was running resumes paused. */
export function restoreTimer(timerSeconds: number, remainingSeconds: number): Timer {
  const durationMs = timerSeconds * 1000;
  if (remainingSeconds === timerSeconds) {
    return { durationMs, status: "idle" };
  }
  if (remainingSeconds === 0) {
    return { durationMs, status: "expired", expiredAtMs: null };
  }
  return { durationMs, status: "paused", remainingMs: remainingSeconds * 1000 };
}

export function getRemainingMs(timer: Timer, nowMs: number): number {
  switch (timer.status) {
    case "idle":
      return timer.durationMs;
    case "running":
      // Rounding removes floating-point error, which Math.ceil would turn into an extra second.
      return Math.min(timer.durationMs, Math.max(0, Math.round(timer.deadlineMs - nowMs)));
    case "paused":
      return timer.remainingMs;
    case "expired":
      return 0;
  }
}

export function getRemainingSeconds(timer: Timer, nowMs: number): number {
  return Math.ceil(getRemainingMs(timer, nowMs) / 1000);
}

/** Returns `timer` itself when `action` does not apply to its status. */
export function reduceTimer(timer: Timer, action: TimerAction, nowMs: number): Timer {
  const { durationMs, status } = timer;
  const remainingMs = getRemainingMs(timer, nowMs);
  const isStopped = status === "idle" || status === "paused";
  switch (action) {
    case "start":
      return isStopped ? { durationMs, status: "running", deadlineMs: nowMs + remainingMs } : timer;
    case "pause":
      if (remainingMs === 0) {
        return reduceTimer(timer, "expire", nowMs);
      }
      return status === "running" ? { durationMs, status: "paused", remainingMs } : timer;
    case "expire":
      return status === "running" ? { durationMs, status: "expired", expiredAtMs: nowMs } : timer;
    case "reset":
      return status === "idle" ? timer : { durationMs, status: "idle" };
    case "advance":
      return isStopped
        ? reduceTimer(timer, "reset", nowMs)
        : { durationMs, status: "running", deadlineMs: nowMs + durationMs };
  }
}

/** Formats whole `seconds` as mm:ss. */
export function formatDuration(seconds: number): string {
  const parts = [Math.floor(seconds / 60), seconds % 60];
  return parts.map((part) => String(part).padStart(2, "0")).join(":");
}
