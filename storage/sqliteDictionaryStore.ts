import type { DictionaryEntry, WordLookup, WordSense } from "../domain/dictionaryEntry";
import type { DictionaryStore } from "./dictionaryStore";
import type { SqlDatabase } from "./sqlDatabase";

const MAX_PREFIX_MATCH_COUNT = 20;
/** The character after "z", so `prefix + PREFIX_UPPER_BOUND` sorts after every match. */
const PREFIX_UPPER_BOUND = "{";

const SELECT_SENSES = `
  SELECT word, part_of_speech AS partOfSpeech, meaning, relation, base_word AS baseWord
  FROM word_senses`;

// LIKE is case-insensitive and would scan the table; a range uses the primary key.
const SELECT_PREFIX_MATCHES = `
  SELECT word FROM words
  WHERE word > ? AND word < ? AND word NOT IN vulgar_words
  ORDER BY word LIMIT ${MAX_PREFIX_MATCH_COUNT}`;

type HeadwordRow = { word: string };

/** A word without a definition has one row, in which every other column is null. */
type SenseRow = HeadwordRow & {
  partOfSpeech: string | null;
  meaning: string | null;
  relation: string | null;
  baseWord: string | null;
};

function convertRowsToSenses(rows: SenseRow[]): WordSense[] {
  return rows.flatMap(({ partOfSpeech, meaning, relation, baseWord }) => {
    if (partOfSpeech === null || meaning === null) {
      return [];
    }
    const text = relation === null ? meaning : `${relation} of ${baseWord}: ${meaning}`;
    return { partOfSpeech, text: `${text.replace(/^\(?[a-z]/, (start) => start.toUpperCase())}.` };
  });
}

export function createSqliteDictionaryStore(database: SqlDatabase): DictionaryStore {
  async function queryWord(word: string): Promise<WordLookup> {
    const [senseRows, matchRows] = await Promise.all([
      database.getAllAsync<SenseRow>(`${SELECT_SENSES} WHERE word = ? ORDER BY sense_number`, [
        word,
      ]),
      database.getAllAsync<HeadwordRow>(SELECT_PREFIX_MATCHES, [word, word + PREFIX_UPPER_BOUND]),
    ]);
    return {
      word,
      isValid: senseRows.length > 0,
      senses: convertRowsToSenses(senseRows),
      prefixMatches: matchRows.map((row) => row.word),
    };
  }

  async function findInvalidWords(words: string[]): Promise<string[]> {
    const placeholders = words.map(() => "?").join(", ");
    const rows = await database.getAllAsync<HeadwordRow>(
      `SELECT word FROM words WHERE word IN (${placeholders})`,
      words,
    );
    const validWords = new Set(rows.map((row) => row.word));
    return words.filter((word) => !validWords.has(word));
  }

  async function listTwoLetterWords(): Promise<DictionaryEntry[]> {
    const rows = await database.getAllAsync<SenseRow>(
      `${SELECT_SENSES} WHERE length(word) = 2 ORDER BY word, sense_number`,
      [],
    );
    const words = new Set(rows.map((row) => row.word));
    return [...words].map((word) => ({
      word,
      senses: convertRowsToSenses(rows.filter((row) => row.word === word)),
    }));
  }

  return { queryWord, findInvalidWords, listTwoLetterWords };
}
