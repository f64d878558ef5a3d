import type { Scowl } from "./sources/scowl";
import type { Supplement } from "./supplement";

/** The level of a word that only the supplement lists: that of a large dictionary. */
const ADDITION_LEVEL = 70;
const LETTER_PLURAL_PATTERN = /^[^aeiou]s$/;

/** Returns the SCOWL level of every valid word, in alphabetical order. */
export function buildWordList(scowl: Scowl, supplement: Supplement): Map<string, number> {
  // SCOWL files clipped words such as "app" as abbreviations, but their plurals as words.
  const clippedWords = [...scowl.abbreviationLevels].filter(([abbreviation]) =>
    scowl.wordLevels.has(`${abbreviation}s`),
  );
  const additions = [...supplement.additions].map((word) => [word, ADDITION_LEVEL] as const);
  const levels = new Map([...additions, ...clippedWords, ...scowl.wordLevels]);
  return new Map(
    [...levels]
      .filter(([word]) => !LETTER_PLURAL_PATTERN.test(word) && !supplement.exclusions.has(word))
      .sort(([left], [right]) => (left < right ? -1 : 1)),
  );
}
