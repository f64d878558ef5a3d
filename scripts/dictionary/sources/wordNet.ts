import { appendToGroup, groupValues } from "../collections";
import { isOffensive } from "../offensiveWording";
import type { Sense } from "../sense";
import { WORD_PATTERN } from "./scowl";
import { cleanGloss } from "./wordNetGloss";

/** Indexed by the synset type in a sense key. Type 5 is a satellite adjective. */
const SYNSET_TYPES = { 1: "noun", 2: "verb", 3: "adjective", 4: "adverb", 5: "adjective" } as const;
const SENSE_INDEX_PATTERN = /^([a-z]+)%([1-5])\S+ (\d{8}) (\d+) (\d+)/gm;
const INSTANCE_POINTER = " @i ";
/** Pointers to the usage domains "ethnic slur" and "disparagement". */
const SLUR_POINTER_PATTERN = / ;u (06731706|06730109) /;
const OBSCENITY_POINTER = " ;u 07139048 ";
const OBSCENE_GLOSS_PATTERN = /\b(obscene|vulgar|coarse|slang) (terms?|words?|slang|for)\b/;
/** The lexicographer files noun.quantity and noun.substance, which hold units and elements. */
const SYMBOL_LEXICOGRAPHER_FILES = ["23", "27"];

export type WordNetFiles = Record<"noun" | "verb" | "adjective" | "adverb" | "senseIndex", string>;

export type WordNetSense = Sense & {
  /** The number of occurrences in WordNet's tagged corpus. */
  frequency: number;
};

type IndexedSense = WordNetSense & { senseNumber: number; isObscene: boolean };

type Synset = { lexicographerFile: string; lemmas: string[]; header: string; gloss: string };

function parseSynsets(content: string): Map<string, Synset> {
  const synsets = new Map<string, Synset>();
  for (const [, header, gloss] of content.matchAll(/^(\d{8} .*? )\| (.*)$/gm)) {
    const [offset, lexicographerFile, , lemmaCount, ...fields] = header.split(" ");
    const lemmas = Array.from({ length: Number.parseInt(lemmaCount, 16) }, (_, index) =>
      // An adjective can carry a position marker, as in "galore(ip)".
      fields[2 * index].replace(/\(\w+\)$/, ""),
    );
    synsets.set(offset, { lexicographerFile, lemmas, header, gloss });
  }
  return synsets;
}

function isSymbol(word: string, synset: Synset): boolean {
  return (
    word.length === 2 &&
    synset.lemmas[0] !== word &&
    SYMBOL_LEXICOGRAPHER_FILES.includes(synset.lexicographerFile)
  );
}

function isUsableSynset(word: string, synset: Synset): boolean {
  return (
    synset.lemmas.includes(word) &&
    !isSymbol(word, synset) &&
    !synset.header.includes(INSTANCE_POINTER) &&
    !SLUR_POINTER_PATTERN.test(synset.header)
  );
}

export function sumFrequencies(senses: WordNetSense[]): number {
  return senses.reduce((sum, sense) => sum + sense.frequency, 0);
}

/** WordNet's order is arbitrary at frequency 0, and puts "the fur of the raccoon" first. */
function isSecondarySense(word: string, sense: IndexedSense): boolean {
  return (
    sense.partOfSpeech === "noun" &&
    sense.frequency === 0 &&
    sense.meaning.split(/\W+/).includes(word)
  );
}

function rankSenses(word: string, senses: IndexedSense[]): WordNetSense[] {
  const politeSenses = senses.filter((sense) => !sense.isObscene);
  const sortedSenses = (politeSenses.length > 0 ? politeSenses : senses).sort(
    (left, right) =>
      Number(isSecondarySense(word, left)) - Number(isSecondarySense(word, right)) ||
      left.senseNumber - right.senseNumber,
  );
  return groupValues(sortedSenses, (sense) => sense.partOfSpeech)
    .sort((left, right) => sumFrequencies(right) - sumFrequencies(left))
    .flat()
    .map(({ partOfSpeech, meaning, frequency }) => ({ partOfSpeech, meaning, frequency }));
}

/** Returns the senses of each lowercase lemma, the most frequent part of speech first. */
export function parseWordNet(files: WordNetFiles): Map<string, WordNetSense[]> {
  const synsets = {
    noun: parseSynsets(files.noun),
    verb: parseSynsets(files.verb),
    adjective: parseSynsets(files.adjective),
    adverb: parseSynsets(files.adverb),
  };
  const sensesByWord = new Map<string, IndexedSense[]>();
  for (const match of files.senseIndex.matchAll(SENSE_INDEX_PATTERN)) {
    const [, word, synsetType, offset, senseNumber, frequency] = match;
    const partOfSpeech = SYNSET_TYPES[Number(synsetType) as keyof typeof SYNSET_TYPES];
    const synset = synsets[partOfSpeech].get(offset);
    if (!synset || !WORD_PATTERN.test(word) || !isUsableSynset(word, synset)) {
      continue;
    }
    const meaning = cleanGloss(synset.gloss, partOfSpeech);
    if (meaning && !isOffensive(meaning)) {
      appendToGroup(sensesByWord, word, {
        partOfSpeech,
        meaning,
        frequency: Number(frequency),
        senseNumber: Number(senseNumber),
        isObscene: synset.header.includes(OBSCENITY_POINTER) || OBSCENE_GLOSS_PATTERN.test(meaning),
      });
    }
  }
  return new Map([...sensesByWord].map(([word, senses]) => [word, rankSenses(word, senses)]));
}
