import type { Link, Relation } from "./sense";
import type { IrregularForms } from "./sources/irregularForms";
import { appendSuffix, removeSuffix, type Suffix } from "./suffixes";

type InflectedPartOfSpeech = keyof IrregularForms;

export type Inflection = Link & { partOfSpeech: InflectedPartOfSpeech; isIrregular: boolean };

type RegularRule = {
  suffix: Suffix;
  partOfSpeech: InflectedPartOfSpeech;
  relation: Relation;
  /** One of these forms must be a word too: "owner" is no comparative, as "ownest" is no word. */
  siblingSuffixes?: Suffix[];
};

const REGULAR_RULES: RegularRule[] = [
  { suffix: "s", partOfSpeech: "noun", relation: "Plural" },
  {
    suffix: "s",
    partOfSpeech: "verb",
    relation: "Third-person singular",
    siblingSuffixes: ["ed", "ing"],
  },
  { suffix: "ed", partOfSpeech: "verb", relation: "Past tense" },
  { suffix: "ing", partOfSpeech: "verb", relation: "Present participle" },
  { suffix: "er", partOfSpeech: "adjective", relation: "Comparative", siblingSuffixes: ["est"] },
  { suffix: "est", partOfSpeech: "adjective", relation: "Superlative", siblingSuffixes: ["er"] },
];

const VERB_PREFIX_PATTERN = /^(fore|inter|mis|out|over|pre|re|under|un|up)/;

/** Plural endings of loanwords and compounds, each with its singular ending. */
const PLURAL_ENDINGS: [RegExp, string][] = [
  [/(?<=...)men$/, "man"],
  [/children$/, "child"],
  [/people$/, "person"],
  [/feet$/, "foot"],
  [/teeth$/, "tooth"],
  [/mice$/, "mouse"],
  [/(?<=..i)ves$/, "fe"],
  [/(?<=..[aol])ves$/, "f"],
  [/(?<=...)ae$/, "a"],
  [/(?<=.....)i$/, "us"],
  [/(?<=.....)a$/, "um"],
  [/(?<=....(i|dr|men|zo))a$/, "on"],
  [/(?<=...[sx])es$/, "is"],
  [/(?<=...)ices$/, "ex"],
  [/(?<=...)ices$/, "ix"],
  [/(?<=...)mata$/, "ma"],
  [/eaux$/, "eau"],
  [/sful$/, "ful"],
];

function getIrregularVerbRelation(form: string, verbForms: Map<string, string>): Relation {
  if (form.endsWith("ing")) {
    return "Present participle";
  }
  if (form.endsWith("s")) {
    return "Third-person singular";
  }
  // "Sung" is a participle because "sang" belongs to the same verb.
  const pastTense = form.replace(/u(?=(m|n|ng|nk)$)/, "a");
  const hasOtherPastTense = pastTense !== form && verbForms.get(pastTense) === verbForms.get(form);
  return hasOtherPastTense || /(en|wn|rne?|one|ain)$/.test(form) ? "Past participle" : "Past tense";
}

function findIrregularInflections(word: string, irregularForms: IrregularForms): Inflection[] {
  const relations: [InflectedPartOfSpeech, Relation][] = [
    ["noun", "Plural"],
    ["verb", getIrregularVerbRelation(word, irregularForms.verb)],
    ["adjective", word.endsWith("st") ? "Superlative" : "Comparative"],
  ];
  // WordNet wrongly lists "crying" as a plural.
  return relations
    .filter(([partOfSpeech]) => partOfSpeech === "verb" || !word.endsWith("ing"))
    .flatMap(([partOfSpeech, relation]) => {
      const baseWord = irregularForms[partOfSpeech].get(word);
      return baseWord && baseWord !== word
        ? [{ baseWord, relation, partOfSpeech, isIrregular: true }]
        : [];
    });
}

/** WordNet lists "sold" but not "resold". */
function findPrefixedVerbForms(word: string, irregularForms: IrregularForms): Inflection[] {
  const prefix = VERB_PREFIX_PATTERN.exec(word)?.[0];
  if (!prefix) {
    return [];
  }
  return findIrregularInflections(word.slice(prefix.length), irregularForms)
    .filter(({ partOfSpeech }) => partOfSpeech === "verb")
    .map((inflection) => ({ ...inflection, baseWord: prefix + inflection.baseWord }));
}

function findRegularInflections(word: string, isWord: (text: string) => boolean): Inflection[] {
  return REGULAR_RULES.flatMap(({ suffix, partOfSpeech, relation, siblingSuffixes }) =>
    removeSuffix(word, suffix)
      .filter(
        (stem) =>
          siblingSuffixes?.flatMap((sibling) => appendSuffix(stem, sibling)).some(isWord) ?? true,
      )
      .map((baseWord) => ({ baseWord, relation, partOfSpeech, isIrregular: false })),
  );
}

function findPluralsByEnding(word: string): Inflection[] {
  return PLURAL_ENDINGS.filter(([pattern]) => pattern.test(word)).map(([pattern, ending]) => ({
    baseWord: word.replace(pattern, ending),
    relation: "Plural",
    partOfSpeech: "noun",
    isIrregular: false,
  }));
}

/** Returns each way to read `word` as an inflection, judged by spelling alone. */
export function findInflections(
  word: string,
  irregularForms: IrregularForms,
  isWord: (text: string) => boolean,
): Inflection[] {
  return [
    ...findIrregularInflections(word, irregularForms),
    ...findPrefixedVerbForms(word, irregularForms),
    ...findRegularInflections(word, isWord),
    // A word that has a regular plural is a singular.
    ...(isWord(`${word}s`) ? [] : findPluralsByEnding(word)),
  ].filter(
    // WordNet maps a word to itself when it only looks inflected, as "seed" does.
    ({ baseWord, partOfSpeech }) =>
      isWord(baseWord) && irregularForms[partOfSpeech].get(word) !== word,
  );
}
