import type { WordEntry } from "./entries";

type CoverageTarget = {
  name: string;
  minPercent: number;
  includesEntry: (entry: WordEntry) => boolean;
};

type Coverage = {
  name: string;
  wordCount: number;
  definedCount: number;
  percent: number;
  minPercent: number;
};

const COVERAGE_TARGETS: CoverageTarget[] = [
  { name: "Two letters", minPercent: 100, includesEntry: ({ word }) => word.length === 2 },
  { name: "Q without U", minPercent: 100, includesEntry: ({ word }) => /q(?!u)/.test(word) },
  { name: "Three letters", minPercent: 95, includesEntry: ({ word }) => word.length === 3 },
  { name: "SCOWL level 50 or below", minPercent: 98, includesEntry: ({ level }) => level <= 50 },
  { name: "All words", minPercent: 68, includesEntry: () => true },
];

/** Returns the share of words that have a sense, for each group of words that has a target. */
export function measureCoverage(entries: WordEntry[]): Coverage[] {
  return COVERAGE_TARGETS.map(({ name, minPercent, includesEntry }) => {
    const group = entries.filter(includesEntry);
    const definedCount = group.filter((entry) => entry.senses.length > 0).length;
    const percent = (100 * definedCount) / group.length;
    return { name, wordCount: group.length, definedCount, percent, minPercent };
  });
}
