import { groupValues } from "./collections";
import { findInflections, type Inflection } from "./inflections";
import { createLemmaResolver, type Lemma } from "./lemmas";
import { type PartOfSpeech, selectSenses, type Sense } from "./sense";
import type { Sources } from "./sources/readSources";
import { MAX_COMMON_LEVEL } from "./sources/scowl";
import { sumFrequencies } from "./sources/wordNet";
import type { Supplement } from "./supplement";

const FUNCTION_PARTS_OF_SPEECH: PartOfSpeech[] = ["preposition", "conjunction"];

function groupByPartOfSpeech(senses: Sense[]): Sense[][] {
  return groupValues(senses, (sense) => sense.partOfSpeech);
}

/** Excludes senses that are already inflected, and modal verbs, which have no infinitive. */
function canInflect({ partOfSpeech, meaning, link }: Sense): boolean {
  const isBaseForm = link === undefined || link.relation === "Variant";
  return isBaseForm && (partOfSpeech !== "verb" || meaning.startsWith("to "));
}

/** Returns up to three senses for each key of `wordLevels`. */
export function defineWords(
  wordLevels: Map<string, number>,
  sources: Sources,
  supplement: Supplement,
): Map<string, Sense[]> {
  const getLemma = createLemmaResolver(sources, supplement);

  function getLevel(word: string): number {
    return wordLevels.get(word) ?? Infinity;
  }

  function getBaseFrequency({ baseWord, partOfSpeech }: Inflection): number {
    const senses = sources.wordNet.get(baseWord) ?? [];
    return sumFrequencies(senses.filter((sense) => sense.partOfSpeech === partOfSpeech));
  }

  function getLinkedSenses(inflection: Inflection, tier: keyof Lemma): Sense[] {
    const { relation, baseWord, partOfSpeech } = inflection;
    return getLemma(baseWord)
      [tier].filter((sense) => sense.partOfSpeech === partOfSpeech && canInflect(sense))
      .map(({ meaning }) => ({ partOfSpeech, meaning, link: { relation, baseWord } }));
  }

  /** Keeps the most frequent regular and irregular base word of each part of speech. */
  function selectInflections(word: string, tier: keyof Lemma): Inflection[] {
    const inflections = findInflections(word, sources.irregularForms, (text) =>
      wordLevels.has(text),
    )
      .filter((inflection) => getLinkedSenses(inflection, tier).length > 0)
      .sort(
        (left, right) =>
          getBaseFrequency(right) - getBaseFrequency(left) ||
          getLevel(left.baseWord) - getLevel(right.baseWord),
      );
    return groupValues(inflections, ({ partOfSpeech }) => partOfSpeech).flatMap(
      ([first, ...others]) => [
        first,
        ...others.filter((other) => other.isIrregular && other.baseWord !== first.baseWord),
      ],
    );
  }

  /** WordNet has no prepositions or conjunctions, so it knows "aboard" only as an adverb. */
  function getFunctionWordSenses(word: string): Sense[] {
    const isAdverb = getLemma(word).modernSenses.some((sense) => sense.partOfSpeech === "adverb");
    if (!isAdverb || getLevel(word) > MAX_COMMON_LEVEL) {
      return [];
    }
    return getLemma(word)
      .fallbackSenses.filter((sense) => FUNCTION_PARTS_OF_SPEECH.includes(sense.partOfSpeech))
      .slice(0, 1);
  }

  function getModernSenseGroups(word: string): Sense[][] {
    const ownGroups = groupByPartOfSpeech([
      ...getLemma(word).modernSenses,
      ...getFunctionWordSenses(word),
    ]);
    // A defined word does not inflect a rarer one: "species" is not the plural of "specie".
    const inflections = selectInflections(word, "modernSenses").filter(
      ({ baseWord }) => ownGroups.length === 0 || getLevel(baseWord) <= getLevel(word),
    );
    const linkedGroups = inflections.map((inflection) =>
      getLinkedSenses(inflection, "modernSenses"),
    );
    const ownFrequency = sumFrequencies(sources.wordNet.get(word) ?? []);
    return inflections.some((inflection) => getBaseFrequency(inflection) >= ownFrequency)
      ? [...linkedGroups, ...ownGroups]
      : [...ownGroups, ...linkedGroups];
  }

  function getFallbackSenseGroups(word: string): Sense[][] {
    const linkedGroups = selectInflections(word, "fallbackSenses").map((inflection) =>
      getLinkedSenses(inflection, "fallbackSenses").slice(0, 1),
    );
    return [...groupByPartOfSpeech(getLemma(word).fallbackSenses), ...linkedGroups];
  }

  function defineWord(word: string): Sense[] {
    if (supplement.definitions.has(word)) {
      return getLemma(word).modernSenses;
    }
    const modernGroups = getModernSenseGroups(word);
    return selectSenses(modernGroups.length > 0 ? modernGroups : getFallbackSenseGroups(word));
  }

  return new Map([...wordLevels.keys()].map((word) => [word, defineWord(word)]));
}
