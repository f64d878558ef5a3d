import { appendToGroup, groupValues } from "../collections";
import { isCoarse, isOffensive } from "../offensiveWording";
import { PARTS_OF_SPEECH, type Sense } from "../sense";
import { cleanGloss } from "./wordNetGloss";
import { parseSynsets, type Synset } from "./wordNetSynsets";

/** Synset types 1 to 5 of a sense key. Type 5 is a satellite adjective. */
const SYNSET_TYPES = ["noun", "verb", "adjective", "adverb", "adjective"] as const;
const SENSE_INDEX_PATTERN = /^([a-z]+)%([1-5])\S+ (\d{8}) (\d+) (\d+)/gm;
/** The usage domains "ethnic slur" and "disparagement". */
const SLUR_DOMAIN_OFFSETS = ["06731706", "06730109"];
const OBSCENITY_DOMAIN_OFFSET = "07139048";
/** The lexicographer files noun.quantity and noun.substance, which hold units and elements. */
const SYMBOL_LEXICOGRAPHER_FILES = ["23", "27"];
/** Matches a product, such as raccoon fur, which ranks after the animal or tree. */
const PRODUCT_PATTERN = /^([\w-]+ ){0,6}(fur|pelt|flesh|meat|wood) (of|from) /;

type WordNetFiles = Record<(typeof SYNSET_TYPES)[number] | "senseIndex", string>;

export type WordNetSense = Sense & {
  /** The number of occurrences in WordNet's tagged corpus. */
  frequency: number;
};

type IndexedSense = WordNetSense & { senseNumber: number; synset: Synset };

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
    !synset.isInstance &&
    !isSymbol(word, synset) &&
    !synset.usageDomainOffsets.some((offset) => SLUR_DOMAIN_OFFSETS.includes(offset))
  );
}

function isCoarseSense({ meaning, synset }: IndexedSense): boolean {
  return synset.usageDomainOffsets.includes(OBSCENITY_DOMAIN_OFFSET) || isCoarse(meaning);
}

function isMinorProduct({ meaning, frequency }: IndexedSense): boolean {
  return frequency === 0 && PRODUCT_PATTERN.test(meaning);
}

export function sumFrequencies(senses: WordNetSense[]): number {
  return senses.reduce((sum, sense) => sum + sense.frequency, 0);
}

function comparePartsOfSpeech(left: WordNetSense[], right: WordNetSense[]): number {
  return (
    sumFrequencies(right) - sumFrequencies(left) ||
    PARTS_OF_SPEECH.indexOf(left[0].partOfSpeech) - PARTS_OF_SPEECH.indexOf(right[0].partOfSpeech)
  );
}

/** Sorts `senses` by usefulness. Coarse senses remain only if the word has no other. */
function rankSenses(senses: IndexedSense[]): WordNetSense[] {
  const neutralSenses = senses.filter((sense) => !isCoarseSense(sense));
  const sortedSenses = (neutralSenses.length > 0 ? neutralSenses : senses).sort(
    (left, right) =>
      Number(isMinorProduct(left)) - Number(isMinorProduct(right)) ||
      left.senseNumber - right.senseNumber,
  );
  return groupValues(sortedSenses, (sense) => sense.partOfSpeech)
    .sort(comparePartsOfSpeech)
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
    const partOfSpeech = SYNSET_TYPES[Number(synsetType) - 1];
    const synset = synsets[partOfSpeech].get(offset);
    if (!synset || !isUsableSynset(word, synset)) {
      continue;
    }
    const hypernym = synsets[partOfSpeech].get(synset.hypernymOffset ?? "")?.lemmas[0];
    const meaning = cleanGloss(synset.gloss, partOfSpeech, hypernym);
    if (meaning && !isOffensive(meaning)) {
      appendToGroup(sensesByWord, word, {
        partOfSpeech,
        meaning,
        frequency: Number(frequency),
        senseNumber: Number(senseNumber),
        synset,
      });
    }
  }
  return new Map([...sensesByWord].map(([word, senses]) => [word, rankSenses(senses)]));
}
