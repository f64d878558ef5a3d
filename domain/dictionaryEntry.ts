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
