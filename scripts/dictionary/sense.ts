import { groupValues } from "./collections";

export const MAX_SENSE_COUNT = 3;

export const PARTS_OF_SPEECH = [
  "noun",
  "adjective",
  "verb",
  "adverb",
  "pronoun",
  "preposition",
  "conjunction",
  "interjection",
  "determiner",
  "article",
] as const;

const RELATIONS = [
  "Plural",
  "Past tense",
  "Past participle",
  "Present participle",
  "Third-person singular",
  "Comparative",
  "Superlative",
  "Variant",
] as const;

export type PartOfSpeech = (typeof PARTS_OF_SPEECH)[number];

export type Relation = (typeof RELATIONS)[number];

/** States that a word is the `relation` of `baseWord`, as in "Plural of goose". */
export type Link = { relation: Relation; baseWord: string };

export type Sense = {
  partOfSpeech: PartOfSpeech;
  /** Has no final period, and starts with a capital only if its first word always does. */
  meaning: string;
  /** Present when `meaning` is that of `link.baseWord`. */
  link?: Link;
};

/** Takes the first sense of each group, then the second of each, up to `MAX_SENSE_COUNT`. */
export function selectSenses(groups: Sense[][]): Sense[] {
  const firstSenses = groups.flatMap((group) => group.slice(0, 1));
  const secondSenses = groups.flatMap((group) => group.slice(1, 2));
  const selectedSenses = groupValues([...firstSenses, ...secondSenses], (sense) => sense.meaning)
    .map(([sense]) => sense)
    .slice(0, MAX_SENSE_COUNT);
  return groups.flat().filter((sense) => selectedSenses.includes(sense));
}

/** Parses a sentence of exactly the form "Plural of goose.". */
export function parseLink(sentence: string): Link | undefined {
  const [, label, baseWord] = /^(.+) of ([a-z]+)\.$/.exec(sentence) ?? [];
  const relation = RELATIONS.find((name) => name === label);
  return relation && { relation, baseWord };
}
