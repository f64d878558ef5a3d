import type { WordEntry } from "./entries";
import { parseLink } from "./sense";
import type { Supplement } from "./supplement";

/** Returns a message for each supplement line that is well-formed but has no effect on `entries`. */
export function auditSupplement(supplement: Supplement, entries: WordEntry[]): string[] {
  const sensesByWord = new Map(entries.map(({ word, senses }) => [word, senses]));

  function reportInvalidWords(source: string, words: Iterable<string>): string[] {
    return [...words]
      .filter((word) => !sensesByWord.has(word))
      .map((word) => `${source}: "${word}" is not in the word list`);
  }

  const unresolvedLinks = [...supplement.definitions].flatMap(([word, senses]) =>
    senses
      .filter(({ sentence }, index) => parseLink(sentence) && !sensesByWord.get(word)?.[index].link)
      .map(
        ({ partOfSpeech, sentence }) =>
          `definitions: the link "${sentence}" of "${word}" has no ${partOfSpeech} sense`,
      ),
  );
  return [
    ...reportInvalidWords("additions", supplement.additions),
    ...reportInvalidWords("definitions", supplement.definitions.keys()),
    ...reportInvalidWords("vulgar.txt", supplement.vulgarWords),
    ...unresolvedLinks,
  ];
}
