import { deriveSense, type StemConstraint } from "./derivations";
import { convertSentenceToMeaning } from "./meaningText";
import { type Link, parseLink, type PartOfSpeech, type Sense } from "./sense";
import type { Sources } from "./sources/readSources";
import { MAX_COMMON_LEVEL, type Scowl } from "./sources/scowl";
import { isSimilarSpelling, listUsSpellings } from "./spellingVariants";
import type { Supplement } from "./supplement";

const MAX_EVERYDAY_LEVEL = 35;

/** The senses that a word has in its own right, as opposed to those of an inflection. */
export type Lemma = {
  /** From the supplement or WordNet, for the word itself or for its US spelling. */
  modernSenses: Sense[];
  /** From Webster's 1913, or derived from an affix. */
  fallbackSenses: Sense[];
};

/** Omits names such as "Small" and "Young", which start a sentence as everyday words. */
function listProperNouns({ capitalizedWords, wordLevels }: Scowl): Set<string> {
  return new Set(
    [...capitalizedWords].filter(
      (word) =>
        word.length > 1 && (wordLevels.get(word.toLowerCase()) ?? Infinity) > MAX_EVERYDAY_LEVEL,
    ),
  );
}

/** A spelling rule can lead to an unrelated word, so WordNet must agree where it knows both. */
function canReplaceLemma(ownLemma: Lemma, usLemma: Lemma): boolean {
  // WordNet's first sense is a fallback sense if the supplement defines the US spelling.
  const usMeanings = [usLemma.modernSenses, usLemma.fallbackSenses].flatMap(
    (senses) => senses.at(0)?.meaning ?? [],
  );
  return ownLemma.modernSenses.length > 0
    ? ownLemma.modernSenses.some((sense) => usMeanings.includes(sense.meaning))
    : usMeanings.length > 0;
}

/** Returns a memoized function that collects the senses of a word from every source. */
export function createLemmaResolver(
  { scowl, wordNet, webster }: Sources,
  supplement: Supplement,
): (word: string) => Lemma {
  const properNouns = listProperNouns(scowl);
  const lemmas = new Map<string, Lemma>();

  function listSenses(word: string, partOfSpeech: PartOfSpeech): Sense[] {
    const { modernSenses, fallbackSenses } = getLemma(word);
    return [...modernSenses, ...fallbackSenses].filter(
      (sense) => sense.partOfSpeech === partOfSpeech,
    );
  }

  function resolveLink(link: Link, partOfSpeech: PartOfSpeech): Sense | undefined {
    const baseSense = listSenses(link.baseWord, partOfSpeech).at(0);
    return baseSense && { partOfSpeech, meaning: baseSense.meaning, link };
  }

  function getSupplementSenses(word: string): Sense[] | undefined {
    return supplement.definitions.get(word)?.map(({ partOfSpeech, sentence }) => {
      const link = parseLink(sentence);
      const linkedSense = link && resolveLink(link, partOfSpeech);
      return (
        linkedSense ?? { partOfSpeech, meaning: convertSentenceToMeaning(sentence, properNouns) }
      );
    });
  }

  /** The transcription of Webster's 1913 has typing errors such as "apperance". */
  function isCorrectlySpelled(meaning: string): boolean {
    const words = meaning.replace(/\betc\b/g, "").match(/\b[a-z]{2,15}\b/g) ?? [];
    return words.every((word) => scowl.wordLevels.has(word) && !supplement.exclusions.has(word));
  }

  /** A cross-reference does not say which of several homographs it refers to. */
  function hasHomographs(word: string, partOfSpeech: PartOfSpeech): boolean {
    return (
      (webster.get(word) ?? []).filter((entry) => entry.partOfSpeech === partOfSpeech).length > 1
    );
  }

  function getWebsterSenses(word: string): Sense[] {
    return (webster.get(word) ?? []).flatMap(({ partOfSpeech, sentences, crossReference }) => {
      if (
        crossReference &&
        isSimilarSpelling(word, crossReference) &&
        !hasHomographs(crossReference, partOfSpeech)
      ) {
        return resolveLink({ relation: "Variant", baseWord: crossReference }, partOfSpeech) ?? [];
      }
      const meaning = sentences
        .map((sentence) => convertSentenceToMeaning(sentence, properNouns))
        .find(isCorrectlySpelled);
      return meaning ? { partOfSpeech, meaning } : [];
    });
  }

  function isSuitableStem(stem: string, { partOfSpeech, mustBeCommon }: StemConstraint): boolean {
    if (mustBeCommon && (scowl.wordLevels.get(stem) ?? Infinity) > MAX_COMMON_LEVEL) {
      return false;
    }
    const { modernSenses, fallbackSenses } = getLemma(stem);
    const senses = mustBeCommon ? modernSenses : [...modernSenses, ...fallbackSenses];
    // Many nouns have a minor adjective sense, but "nongame" does not mean "not game".
    const relevantSenses = partOfSpeech === "adjective" ? senses.slice(0, 1) : senses;
    return (
      scowl.wordLevels.has(stem) &&
      relevantSenses.some((sense) => sense.partOfSpeech === partOfSpeech)
    );
  }

  function getFallbackSenses(word: string): Sense[] {
    const websterSenses = getWebsterSenses(word);
    if (websterSenses.length > 0) {
      return websterSenses;
    }
    const derivedSense = deriveSense(word, (text) => scowl.wordLevels.has(text), isSuitableStem);
    return derivedSense ? [derivedSense] : [];
  }

  function getUsSpellingLemma(word: string): Lemma | undefined {
    if (scowl.standardSpellings.has(word)) {
      return undefined;
    }
    const baseWord = listUsSpellings(word).find((text) => scowl.standardSpellings.has(text));
    if (!baseWord) {
      return undefined;
    }
    const link: Link = { relation: "Variant", baseWord };
    const { modernSenses, fallbackSenses } = getLemma(baseWord);
    return {
      modernSenses: modernSenses.map((sense) => ({ ...sense, link })),
      fallbackSenses: fallbackSenses.map((sense) => ({ ...sense, link })),
    };
  }

  function buildLemma(word: string): Lemma {
    const supplementSenses = getSupplementSenses(word);
    if (supplementSenses) {
      // The sources still define inflections in a part of speech that the supplement omits.
      return {
        modernSenses: supplementSenses,
        fallbackSenses: [...(wordNet.get(word) ?? []), ...getWebsterSenses(word)],
      };
    }
    const ownLemma = {
      modernSenses: wordNet.get(word) ?? [],
      fallbackSenses: getFallbackSenses(word),
    };
    const usLemma = getUsSpellingLemma(word);
    return usLemma && canReplaceLemma(ownLemma, usLemma) ? usLemma : ownLemma;
  }

  function getLemma(word: string): Lemma {
    let lemma = lemmas.get(word);
    if (!lemma) {
      // The empty lemma ends the recursion when two words refer to each other.
      lemmas.set(word, { modernSenses: [], fallbackSenses: [] });
      lemma = buildLemma(word);
      lemmas.set(word, lemma);
    }
    return lemma;
  }

  return getLemma;
}
