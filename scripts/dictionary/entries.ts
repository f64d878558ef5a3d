import { createTextCorrector } from "./corrections";
import { defineWords } from "./definitions";
import type { Sense } from "./sense";
import type { Sources } from "./sources/readSources";
import type { Supplement } from "./supplement";
import { buildWordList } from "./wordList";

export type WordEntry = { word: string; level: number; isVulgar: boolean; senses: Sense[] };

/** Returns every valid word with its senses, in alphabetical order. */
export function buildEntries(sources: Sources, supplement: Supplement): WordEntry[] {
  const wordLevels = buildWordList(sources.scowl, supplement);
  const sensesByWord = defineWords(wordLevels, sources, supplement);
  const correctText = createTextCorrector(supplement.corrections);
  return [...wordLevels].map(([word, level]) => ({
    word,
    level,
    isVulgar: supplement.vulgarWords.has(word),
    senses: (sensesByWord.get(word) ?? []).map((sense) => ({
      ...sense,
      meaning: correctText(sense.meaning),
    })),
  }));
}
