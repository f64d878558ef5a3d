import { measureCoverage } from "../coverage";
import { buildSense, buildWordEntry } from "./builders";

describe("measureCoverage", () => {
  it("returns the defined percentage of each group", () => {
    const coverage = measureCoverage([
      buildWordEntry("qi", { level: 80, senses: [buildSense("vital energy")] }),
      buildWordEntry("za", { level: 80 }),
      buildWordEntry("ygo", { level: 80 }),
      buildWordEntry("quiz", { level: 50, senses: [buildSense("a test")] }),
    ]);
    expect(coverage.map(({ name, percent }) => [name, percent])).toEqual([
      ["Two letters", 50],
      ["Q without U", 100],
      ["Three letters", 0],
      ["SCOWL level 50 or below", 100],
      ["All words", 50],
    ]);
  });
});
