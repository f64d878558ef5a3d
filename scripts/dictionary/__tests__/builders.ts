import type { WordEntry } from "../entries";
import type { PartOfSpeech, Sense } from "../sense";
import type { Supplement } from "../supplement";

export function buildSupplement(overrides: Partial<Supplement> = {}): Supplement {
  return {
    additions: new Set(),
    exclusions: new Set(),
    vulgarWords: new Set(),
    definitions: new Map(),
    corrections: new Map(),
    ...overrides,
  };
}

export function buildSense(meaning: string, partOfSpeech: PartOfSpeech = "noun"): Sense {
  return { partOfSpeech, meaning };
}

export function buildWordEntry(word: string, overrides: Partial<WordEntry> = {}): WordEntry {
  return { word, level: 35, isVulgar: false, senses: [], ...overrides };
}
