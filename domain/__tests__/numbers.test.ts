import { formatAverage, formatCount, formatPoints, formatSignedPoints } from "../numbers";

describe("formatPoints", () => {
  it.each([
    [1200, "1200"],
    [-5, "−5"],
    [-0, "0"],
  ])("formats %d as %s", (points, expected) => {
    expect(formatPoints(points)).toBe(expected);
  });
});

describe("formatSignedPoints", () => {
  it.each([
    [12, "+12"],
    [-10, "−10"],
    [0, "0"],
  ])("formats %d as %s", (points, expected) => {
    expect(formatSignedPoints(points)).toBe(expected);
  });
});

describe("formatAverage", () => {
  it.each([
    [24, "24.0"],
    [23.66, "23.7"],
    [-2.5, "−2.5"],
    [-0.04, "0.0"],
  ])("formats %d as %s", (average, expected) => {
    expect(formatAverage(average)).toBe(expected);
  });
});

describe("formatCount", () => {
  it.each([
    [0, "0 turns"],
    [1, "1 turn"],
    [2, "2 turns"],
  ])("formats %d as %s", (count, expected) => {
    expect(formatCount(count, "turn")).toBe(expected);
  });
});
