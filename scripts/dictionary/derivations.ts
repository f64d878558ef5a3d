import type { PartOfSpeech, Sense } from "./sense";
import { appendSuffix, removeSuffix } from "./suffixes";

/** A shorter stem is often a coincidence, as "ave" is in "reave". */
const MIN_STEM_LENGTH = 4;
const VOWEL_SOUND_PATTERN =
  /^(?!eu|uni[cflptvq]|u[brst][aeiou]|unanim|one)[aeiou]|^(hono|hour|heir)/;

export type StemConstraint = {
  partOfSpeech: PartOfSpeech;
  /** Set for affixes whose letters also occur by coincidence next to a rare word. */
  mustBeCommon: boolean;
};

type DerivationRule = {
  listStems: (word: string) => string[];
  stem: StemConstraint;
  partOfSpeech: PartOfSpeech;
  formatMeaning: (stem: string, word: string) => string;
};

const ADJECTIVE: StemConstraint = { partOfSpeech: "adjective", mustBeCommon: false };
const COMMON_ADJECTIVE: StemConstraint = { partOfSpeech: "adjective", mustBeCommon: true };
const COMMON_NOUN: StemConstraint = { partOfSpeech: "noun", mustBeCommon: true };
const COMMON_VERB: StemConstraint = { partOfSpeech: "verb", mustBeCommon: true };

function prependArticle(word: string): string {
  return `${VOWEL_SOUND_PATTERN.test(word) ? "an" : "a"} ${word}`;
}

/** Returns `word` without `affix`, where a final "i" reverts to "y", as in "happiness". */
function removeAffix(word: string, affix: RegExp, replacement = ""): string[] {
  return affix.test(word) ? [word.replace(affix, replacement).replace(/i$/, "y")] : [];
}

/** Only affixes whose meaning is predictable. */
const DERIVATION_RULES: DerivationRule[] = [
  {
    listStems: (word) => removeAffix(word, /ness$/),
    stem: ADJECTIVE,
    partOfSpeech: "noun",
    formatMeaning: (stem) => `the state of being ${stem}`,
  },
  {
    listStems: (word) => [
      ...removeAffix(word, /bly$/, "ble"),
      ...removeAffix(word, /(?<!ward)ly$/),
      ...removeAffix(word, /ically$/, "ic"),
    ],
    stem: ADJECTIVE,
    partOfSpeech: "adverb",
    formatMeaning: (stem) => `in ${prependArticle(stem)} way`,
  },
  {
    listStems: (word) => removeAffix(word, /^(un|non)/),
    stem: ADJECTIVE,
    partOfSpeech: "adjective",
    formatMeaning: (stem) => `not ${stem}`,
  },
  {
    listStems: (word) => removeAffix(word, /^un/).flatMap((rest) => removeSuffix(rest, "ed")),
    stem: COMMON_VERB,
    partOfSpeech: "adjective",
    formatMeaning: (_, word) => word.replace(/^un/, "not "),
  },
  {
    listStems: (word) => removeAffix(word, /^over(?=.....)(?!.*(ed|ing)$)/),
    stem: COMMON_ADJECTIVE,
    partOfSpeech: "adjective",
    formatMeaning: (stem) => `excessively ${stem}`,
  },
  {
    listStems: (word) => removeAffix(word, /like$/),
    stem: COMMON_NOUN,
    partOfSpeech: "adjective",
    formatMeaning: (stem) => `resembling ${prependArticle(stem)}`,
  },
  {
    listStems: (word) => removeAffix(word, /less$/),
    stem: COMMON_NOUN,
    partOfSpeech: "adjective",
    formatMeaning: (stem) => `having no ${stem}`,
  },
  {
    listStems: (word) => removeAffix(word, /^re/),
    stem: COMMON_VERB,
    partOfSpeech: "verb",
    formatMeaning: (stem) => `to ${stem} again`,
  },
  {
    listStems: (word) => removeAffix(word, /^mis/),
    stem: COMMON_VERB,
    partOfSpeech: "verb",
    formatMeaning: (stem) => `to ${stem} wrongly or badly`,
  },
  {
    listStems: (word) => removeAffix(word, /^pre/),
    stem: COMMON_VERB,
    partOfSpeech: "verb",
    formatMeaning: (stem) => `to ${stem} in advance`,
  },
];

/** Distinguishes the verb "unround" and its participles from adjectives such as "unripe". */
function hasVerbForms(word: string, isWord: (text: string) => boolean): boolean {
  return [word, ...removeSuffix(word, "ed"), ...removeSuffix(word, "ing")].some(
    (stem) => appendSuffix(stem, "ing").some(isWord) && appendSuffix(stem, "s").some(isWord),
  );
}

/** Returns a sense for `word` if it consists of a predictable affix and a suitable stem. */
export function deriveSense(
  word: string,
  isWord: (text: string) => boolean,
  isSuitableStem: (stem: string, constraint: StemConstraint) => boolean,
): Sense | undefined {
  const isVerb = hasVerbForms(word, isWord);
  for (const rule of DERIVATION_RULES) {
    const stem = rule
      .listStems(word)
      .find((text) => text.length >= MIN_STEM_LENGTH && isSuitableStem(text, rule.stem));
    if (stem && isVerb === (rule.partOfSpeech === "verb")) {
      return { partOfSpeech: rule.partOfSpeech, meaning: rule.formatMeaning(stem, word) };
    }
  }
  return undefined;
}
