import { getTilePoints } from "../letters";

describe("getTilePoints", () => {
  it("returns the standard English values from A to Z", () => {
    expect("ABCDEFGHIJKLMNOPQRSTUVWXYZ".split("").map(getTilePoints)).toEqual([
      1, 3, 3, 2, 1, 4, 2, 4, 1, 8, 5, 1, 3, 1, 1, 3, 10, 1, 1, 1, 1, 4, 4, 8, 4, 10,
    ]);
  });

  it("accepts a lowercase letter", () => {
    expect(getTilePoints("q")).toBe(10);
  });

  it("returns 0 for a blank", () => {
    expect(getTilePoints("?")).toBe(0);
  });
});
