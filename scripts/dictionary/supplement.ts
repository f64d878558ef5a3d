import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { appendToGroup } from "./collections";
import { MAX_SENSE_COUNT, type PartOfSpeech, PARTS_OF_SPEECH } from "./sense";
import { WORD_PATTERN } from "./sources/scowl";

const SENTENCE_PATTERN = /^[A-Z0-9(]\S*( \S+)*\.$/;

type SupplementFile = { name: string; content: string };

type SupplementSense = { partOfSpeech: PartOfSpeech; sentence: string };

/** The project's own corrections to the sources. */
export type Supplement = {
  additions: Set<string>;
  exclusions: Set<string>;
  vulgarWords: Set<string>;
  definitions: Map<string, SupplementSense[]>;
  /** The replacement for each faulty phrase in the sources' definitions. */
  corrections: Map<string, string>;
};

type Line = { fileName: string; location: string; word: string; fields: string[] };

function splitLines(content: string): string[] {
  return content === "" ? [] : content.replace(/\r?\n$/, "").split(/\r?\n/);
}

/** Splits a file into lines of tab-separated fields, which must be sorted by their first field. */
function parseLines({ name, content }: SupplementFile): Line[] {
  let previousWord = "";
  return splitLines(content).map((text, index) => {
    const location = `${name}:${index + 1}`;
    const [word, ...fields] = text.split("\t");
    if (!WORD_PATTERN.test(word)) {
      throw new Error(`${location}: word must be 2 to 15 lowercase letters, received "${word}"`);
    }
    if (word < previousWord) {
      throw new Error(`${location}: "${word}" must be sorted before "${previousWord}"`);
    }
    previousWord = word;
    return { fileName: name, location, word, fields };
  });
}

export function parseWordFiles(files: SupplementFile[]): Set<string> {
  const locations = new Map<string, string>();
  for (const { location, word, fields } of files.flatMap(parseLines)) {
    if (fields.length > 0) {
      throw new Error(`${location}: expected 1 field, received ${fields.length + 1}`);
    }
    if (locations.has(word)) {
      throw new Error(`${location}: "${word}" duplicates ${locations.get(word)}`);
    }
    locations.set(word, location);
  }
  return new Set(locations.keys());
}

function parseSense({ location, fields }: Line): SupplementSense {
  if (fields.length !== 2) {
    throw new Error(`${location}: expected 3 fields, received ${fields.length + 1}`);
  }
  const [label, sentence] = fields;
  const partOfSpeech = PARTS_OF_SPEECH.find((name) => name === label);
  if (!partOfSpeech) {
    throw new Error(
      `${location}: part of speech must be one of ${PARTS_OF_SPEECH.join(", ")}, received "${label}"`,
    );
  }
  if (!SENTENCE_PATTERN.test(sentence)) {
    throw new Error(
      `${location}: text must be a capitalized sentence that ends in a period, received "${sentence}"`,
    );
  }
  return { partOfSpeech, sentence };
}

export function parseDefinitionFiles(files: SupplementFile[]): Map<string, SupplementSense[]> {
  const linesByWord = new Map<string, Line[]>();
  for (const line of files.flatMap(parseLines)) {
    const previousLines = linesByWord.get(line.word) ?? [];
    const duplicate = previousLines.find(
      ({ fileName, fields }) => fileName !== line.fileName || fields.join() === line.fields.join(),
    );
    if (duplicate) {
      throw new Error(`${line.location}: "${line.word}" duplicates ${duplicate.location}`);
    }
    if (previousLines.length === MAX_SENSE_COUNT) {
      throw new Error(`${line.location}: "${line.word}" has more than ${MAX_SENSE_COUNT} senses`);
    }
    appendToGroup(linesByWord, line.word, line);
  }
  return new Map([...linesByWord].map(([word, lines]) => [word, lines.map(parseSense)]));
}

export function parseCorrectionFile({ name, content }: SupplementFile): Map<string, string> {
  const corrections = new Map<string, string>();
  let previousPhrase = "";
  for (const [index, text] of splitLines(content).entries()) {
    const location = `${name}:${index + 1}`;
    const fields = text.split("\t");
    if (fields.length !== 2) {
      throw new Error(`${location}: expected 2 fields, received ${fields.length}`);
    }
    const [phrase, replacement] = fields;
    if (corrections.has(phrase)) {
      throw new Error(`${location}: "${phrase}" duplicates an earlier line`);
    }
    if (phrase < previousPhrase) {
      throw new Error(`${location}: "${phrase}" must be sorted before "${previousPhrase}"`);
    }
    corrections.set(phrase, replacement);
    previousPhrase = phrase;
  }
  return corrections;
}

export function readSupplement(directory: string): Supplement {
  const fileNames = readdirSync(directory, { encoding: "utf8", recursive: true }).sort();

  function readFile(name: string): SupplementFile {
    return { name, content: readFileSync(path.join(directory, name), "utf8") };
  }

  function readFiles(namePattern: RegExp): SupplementFile[] {
    return fileNames.filter((name) => namePattern.test(name)).map(readFile);
  }

  return {
    additions: parseWordFiles(readFiles(/^additions.+\.txt$/)),
    exclusions: parseWordFiles(readFiles(/^exclusions.+\.txt$/)),
    vulgarWords: parseWordFiles(readFiles(/^vulgar\.txt$/)),
    definitions: parseDefinitionFiles(readFiles(/^definitions.+\.tsv$/)),
    corrections: parseCorrectionFile(readFile("corrections.tsv")),
  };
}
