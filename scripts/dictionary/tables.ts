import type { SqlValue } from "../../storage/sqlDatabase";
import type { WordEntry } from "./entries";
import { type Link, MAX_SENSE_COUNT, PARTS_OF_SPEECH, type Sense } from "./sense";

export const TABLE_NAMES = ["parts_of_speech", "senses", "links", "words", "vulgar_words"] as const;

/** The rows of each table in schema.sql, in primary key order. */
export type Tables = Record<(typeof TABLE_NAMES)[number], SqlValue[][]>;

type InternTable = { rows: SqlValue[][]; internRow: (values: SqlValue[]) => number };

/** Creates a table that stores equal rows once. `internRow` returns the id of the row. */
function createInternTable(): InternTable {
  const rows: SqlValue[][] = [];
  const ids = new Map<string, number>();

  function internRow(values: SqlValue[]): number {
    const key = JSON.stringify(values);
    const id = ids.get(key) ?? rows.length;
    ids.set(key, id);
    rows[id] = [id, ...values];
    return id;
  }

  return { rows, internRow };
}

function encodeLink(word: string, { relation, baseWord }: Link): SqlValue[] {
  let prefixLength = 0;
  while (prefixLength < word.length && word[prefixLength] === baseWord[prefixLength]) {
    prefixLength += 1;
  }
  return [relation, word.length - prefixLength, baseWord.slice(prefixLength)];
}

export function buildTables(entries: WordEntry[]): Tables {
  const senseTable = createInternTable();
  const linkTable = createInternTable();

  function encodeSense(word: string, sense: Sense | undefined): SqlValue[] {
    if (!sense) {
      return [null, null];
    }
    return [
      senseTable.internRow([PARTS_OF_SPEECH.indexOf(sense.partOfSpeech), sense.meaning]),
      sense.link ? linkTable.internRow(encodeLink(word, sense.link)) : null,
    ];
  }

  const words = entries.map(({ word, senses }) => [
    word,
    ...Array.from({ length: MAX_SENSE_COUNT }, (_, index) =>
      encodeSense(word, senses.at(index)),
    ).flat(),
  ]);
  return {
    parts_of_speech: [...PARTS_OF_SPEECH.entries()],
    senses: senseTable.rows,
    links: linkTable.rows,
    words,
    vulgar_words: entries.filter((entry) => entry.isVulgar).map((entry) => [entry.word]),
  };
}
