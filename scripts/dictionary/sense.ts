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

export const RELATIONS = [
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

/** Takes the first element of each group, then the second of each, up to `MAX_SENSE_COUNT`. */
export function selectSenses<Element>(groups: Element[][]): Element[] {
  const selected = groups
    .flatMap((group) => group.map((element, index) => ({ element, index })))
    .sort((left, right) => left.index - right.index)
    .slice(0, MAX_SENSE_COUNT)
    .map(({ element }) => element);
  return groups.flat().filter((element) => selected.includes(element));
}

/** Parses a sentence of exactly the form "Plural of goose.". */
export function parseLink(sentence: string): Link | undefined {
  const [, label, baseWord] = /^(.+) of ([a-z]+)\.$/.exec(sentence) ?? [];
  const relation = RELATIONS.find((name) => name === label);
  return relation && { relation, baseWord };
}
