import type { DictionaryEntry, WordLookup } from "../domain/dictionaryEntry";

/** Every `word` parameter consists of the lowercase letters a to z. */
export type DictionaryStore = {
  queryWord: (word: string) => Promise<WordLookup>;
  /** Returns the elements of `words` that are not in the dictionary, in their given order. */
  findInvalidWords: (words: string[]) => Promise<string[]>;
  /** Returns every two-letter word in alphabetical order. */
  listTwoLetterWords: () => Promise<DictionaryEntry[]>;
};
