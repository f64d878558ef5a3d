import type { PartOfSpeech, Sense } from "./sense";

/** A shorter stem is often a coincidence, as "ave" is in "reave". */
const MIN_STEM_LENGTH = 4;

type DerivationRule = {
  /** Replacing `pattern` with `stemEnding` in the derived word gives the stem. */
  pattern: RegExp;
  stemEnding?: string;
  stemPartOfSpeech: PartOfSpeech;
  partOfSpeech: PartOfSpeech;
  formatMeaning: (stem: string) => string;
};

function prependArticle(word: string): string {
  const startsWithVowelSound =
    /^(?!eu|uni[cfltvq]|u[bst][aeiou]|one)[aeiou]|^(hono|hour|heir)/.test(word);
  return `${startsWithVowelSound ? "an" : "a"} ${word}`;
}

const QUALITY = {
  stemPartOfSpeech: "adjective",
  partOfSpeech: "noun",
  formatMeaning: (stem: string): string => `the state of being ${stem}`,
} as const;

const MANNER = {
  stemPartOfSpeech: "adjective",
  partOfSpeech: "adverb",
  formatMeaning: (stem: string): string => `in ${prependArticle(stem)} way`,
} as const;

/** Only affixes whose meaning is predictable. */
const DERIVATION_RULES: DerivationRule[] = [
  { pattern: /iness$/, stemEnding: "y", ...QUALITY },
  { pattern: /ness$/, ...QUALITY },
  { pattern: /ily$/, stemEnding: "y", ...MANNER },
  { pattern: /bly$/, stemEnding: "ble", ...MANNER },
  { pattern: /ly$/, ...MANNER },
  { pattern: /ically$/, stemEnding: "ic", ...MANNER },
  {
    pattern: /^(un|non)/,
    stemPartOfSpeech: "adjective",
    partOfSpeech: "adjective",
    formatMeaning: (stem) => `not ${stem}`,
  },
  {
    pattern: /like$/,
    stemPartOfSpeech: "noun",
    partOfSpeech: "adjective",
    formatMeaning: (stem) => `resembling ${prependArticle(stem)}`,
  },
];

/** Returns a sense for `word` if it consists of a predictable affix and a defined stem. */
export function deriveSense(
  word: string,
  hasPartOfSpeech: (stem: string, partOfSpeech: PartOfSpeech) => boolean,
): Sense | undefined {
  for (const rule of DERIVATION_RULES) {
    const stem = word.replace(rule.pattern, rule.stemEnding ?? "");
    if (
      stem !== word &&
      stem.length >= MIN_STEM_LENGTH &&
      hasPartOfSpeech(stem, rule.stemPartOfSpeech)
    ) {
      return { partOfSpeech: rule.partOfSpeech, meaning: rule.formatMeaning(stem) };
    }
  }
  return undefined;
}
