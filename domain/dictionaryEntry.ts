export type WordSense = {
  /** A full lowercase word such as "noun". */
  partOfSpeech: string;
  /** A capitalized sentence that ends in a period. */
  text: string;
};

export type DictionaryEntry = {
  word: string;
  /** At most three senses. Empty when the word has no definition. */
  senses: WordSense[];
};

export type WordLookup = DictionaryEntry & {
  isValid: boolean;
  /** Up to 20 other words that start with `word`, in alphabetical order. */
  prefixMatches: string[];
};

export type DictionaryEntryGroup = { letter: string; entries: DictionaryEntry[] };

/** Returns one group for each uppercase first letter, in the order of `entries`. */
export function groupDictionaryEntries(entries: DictionaryEntry[]): DictionaryEntryGroup[] {
  const firstLetters = new Set(entries.map(({ word }) => word[0]));
  return [...firstLetters].map((letter) => ({
    letter: letter.toUpperCase(),
    entries: entries.filter(({ word }) => word.startsWith(letter)),
  }));
}
