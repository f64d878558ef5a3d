import { formatDuration, getRemainingSeconds, reduceTimer, restoreTimer } from "../timer";

const idleTimer = restoreTimer(30, 30);
const runningTimer = reduceTimer(idleTimer, "start", 0);
const pausedTimer = reduceTimer(runningTimer, "pause", 10_000);
const expiredTimer = reduceTimer(runningTimer, "expire", 30_000);

describe("reduceTimer", () => {
  it.each([idleTimer, pausedTimer])("starts from $status", (timer) => {
    expect(reduceTimer(timer, "start", 40_000).status).toBe("running");
  });

  it.each([runningTimer, expiredTimer])("ignores start when $status", (timer) => {
    expect(reduceTimer(timer, "start", 5000)).toBe(timer);
  });

  it("resumes from the paused time", () => {
    const timer = reduceTimer(pausedTimer, "start", 100_000);

    expect(getRemainingSeconds(timer, 105_000)).toBe(15);
  });

  it("pauses with the exact remaining time", () => {
    expect(reduceTimer(runningTimer, "pause", 10_400)).toMatchObject({
      status: "paused",
      remainingMs: 19_600,
    });
  });

  it.each([idleTimer, pausedTimer, expiredTimer])("ignores pause when $status", (timer) => {
    expect(reduceTimer(timer, "pause", 40_000)).toBe(timer);
  });

  it("expires when it is paused after its deadline", () => {
    expect(reduceTimer(runningTimer, "pause", 30_001).status).toBe("expired");
  });

  it("does not expire a disabled timer on pause", () => {
    expect(reduceTimer(restoreTimer(0, 0), "pause", 0).status).toBe("idle");
  });

  it("records the time of the expiry", () => {
    expect(reduceTimer(runningTimer, "expire", 30_004)).toMatchObject({
      status: "expired",
      expiredAtMs: 30_004,
    });
  });

  it.each([idleTimer, pausedTimer, expiredTimer])("ignores expire when $status", (timer) => {
    expect(reduceTimer(timer, "expire", 40_000)).toBe(timer);
  });

  it.each([idleTimer, runningTimer, pausedTimer, expiredTimer])(
    "resets from $status to idle with the full time",
    (timer) => {
      expect(reduceTimer(timer, "reset", 15_000)).toEqual({ status: "idle", durationMs: 30_000 });
    },
  );

  it.each([runningTimer, expiredTimer])(
    "advances from $status to a full running timer",
    (timer) => {
      expect(reduceTimer(timer, "advance", 30_000)).toMatchObject({
        status: "running",
        deadlineMs: 60_000,
      });
    },
  );

  it.each([idleTimer, pausedTimer])("advances from $status to idle", (timer) => {
    expect(reduceTimer(timer, "advance", 15_000)).toEqual({ status: "idle", durationMs: 30_000 });
  });
});

describe("getRemainingSeconds", () => {
  it.each([
    [0, 30],
    [999, 30],
    [1000, 29],
    [29_999, 1],
    [30_000, 0],
    [45_000, 0],
  ])("rounds up after %d ms to %d", (nowMs, expected) => {
    expect(getRemainingSeconds(runningTimer, nowMs)).toBe(expected);
  });

  it.each([
    { timer: idleTimer, expected: 30 },
    { timer: pausedTimer, expected: 20 },
    { timer: expiredTimer, expected: 0 },
  ])("stays at $expected for 30 minutes when $timer.status", ({ timer, expected }) => {
    expect(getRemainingSeconds(timer, 1_800_000)).toBe(expected);
  });

  it("adds no second for the floating-point error of a fractional clock reading", () => {
    const timer = reduceTimer(pausedTimer, "start", 12_768.3);

    expect(getRemainingSeconds(timer, 12_768.3)).toBe(20);
  });
});

describe("restoreTimer", () => {
  it("restores a full timer as idle", () => {
    expect(restoreTimer(120, 120).status).toBe("idle");
  });

  it("restores a partly used timer as paused", () => {
    expect(restoreTimer(120, 84)).toMatchObject({ status: "paused", remainingMs: 84_000 });
  });

  it("restores an expired timer without the expiry time that starts the pulse", () => {
    expect(restoreTimer(120, 0)).toMatchObject({ status: "expired", expiredAtMs: null });
  });

  it("restores a disabled timer as idle", () => {
    expect(restoreTimer(0, 0).status).toBe("idle");
  });
});

describe("formatDuration", () => {
  it.each([
    [0, "00:00"],
    [20, "00:20"],
    [60, "01:00"],
    [84, "01:24"],
    [600, "10:00"],
  ])("formats %d seconds as %s", (seconds, expected) => {
    expect(formatDuration(seconds)).toBe(expected);
  });
});
