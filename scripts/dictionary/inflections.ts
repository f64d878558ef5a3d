import type { Link, Relation } from "./sense";
import type { IrregularForms } from "./sources/irregularForms";
import { appendSuffix, removeSuffix, type Suffix } from "./suffixes";

type InflectedPartOfSpeech = keyof IrregularForms;

export type Inflection = Link & { partOfSpeech: InflectedPartOfSpeech; isIrregular: boolean };

type RegularRule = {
  suffix: Suffix;
  partOfSpeech: InflectedPartOfSpeech;
  relation: Relation;
  /** Another form that must be a word too. "Owner" is no comparative, as "ownest" is no word. */
  requiredSuffix?: Suffix;
};

const REGULAR_RULES: RegularRule[] = [
  { suffix: "s", partOfSpeech: "noun", relation: "Plural" },
  { suffix: "s", partOfSpeech: "verb", relation: "Third-person singular", requiredSuffix: "ing" },
  { suffix: "ed", partOfSpeech: "verb", relation: "Past tense" },
  { suffix: "ing", partOfSpeech: "verb", relation: "Present participle" },
  { suffix: "er", partOfSpeech: "adjective", relation: "Comparative", requiredSuffix: "est" },
  { suffix: "est", partOfSpeech: "adjective", relation: "Superlative", requiredSuffix: "er" },
];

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
  return relations.flatMap(([partOfSpeech, relation]) => {
    const baseWord = irregularForms[partOfSpeech].get(word);
    return baseWord ? [{ baseWord, relation, partOfSpeech, isIrregular: true }] : [];
  });
}

function findRegularInflections(word: string, isWord: (text: string) => boolean): Inflection[] {
  return REGULAR_RULES.flatMap(({ suffix, partOfSpeech, relation, requiredSuffix }) =>
    removeSuffix(word, suffix)
      .filter((stem) => !requiredSuffix || appendSuffix(stem, requiredSuffix).some(isWord))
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
    ...findRegularInflections(word, isWord),
    // A word that has a regular plural is a singular.
    ...(isWord(`${word}s`) ? [] : findPluralsByEnding(word)),
  ].filter(
    // WordNet maps a word to itself when it only looks inflected, as "seed" does.
    ({ baseWord, partOfSpeech }) =>
      isWord(baseWord) && irregularForms[partOfSpeech].get(word) !== word,
  );
}
