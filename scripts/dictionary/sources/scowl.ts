/** Level 95 accepts lowercase proper nouns such as "london". */
const MAX_LEVEL = 80;
export const MAX_COMMON_LEVEL = 50;
const FILE_NAME_PATTERN = /^(\w+)-(words|abbreviations|upper)\.(\d+)$/;
export const WORD_PATTERN = /^[a-z]{2,15}$/;

type ScowlFile = { name: string; content: string };

export type Scowl = {
  /** The lowest level of each word. A lower level indicates a more common word. */
  wordLevels: Map<string, number>;
  abbreviationLevels: Map<string, number>;
  /** The words whose spelling is the standard one in the US. */
  standardSpellings: Set<string>;
  /** Words that are written with a capital, such as "French". */
  capitalizedWords: Set<string>;
};

export function removeAccents(text: string): string {
  return text.normalize("NFD").replace(/\p{Mark}/gu, "");
}

function recordLowestLevels(levels: Map<string, number>, words: string[], level: number): void {
  for (const word of words) {
    levels.set(word, Math.min(level, levels.get(word) ?? level));
  }
}

export function parseScowl(files: ScowlFile[]): Scowl {
  const scowl: Scowl = {
    wordLevels: new Map(),
    abbreviationLevels: new Map(),
    standardSpellings: new Set(),
    capitalizedWords: new Set(),
  };
  for (const { name, content } of files) {
    const [, spelling, category, level] = FILE_NAME_PATTERN.exec(name) ?? [];
    if (!category || Number(level) > MAX_LEVEL) {
      continue;
    }
    const lines = removeAccents(content).split(/\r?\n/);
    const words = lines.filter((line) => WORD_PATTERN.test(line));
    if (category === "upper") {
      lines.forEach((line) => scowl.capitalizedWords.add(line));
    } else if (category === "abbreviations") {
      recordLowestLevels(scowl.abbreviationLevels, words, Number(level));
    } else {
      recordLowestLevels(scowl.wordLevels, words, Number(level));
    }
    if (spelling === "english" || spelling === "american") {
      words.forEach((word) => scowl.standardSpellings.add(word));
    }
  }
  return scowl;
}
