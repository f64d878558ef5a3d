import { appendToGroup } from "../collections";
import type { PartOfSpeech } from "../sense";
import { WORD_PATTERN } from "./scowl";
import { extractCrossReference, extractSentence, isObsolete } from "./websterParagraph";

const PARTS_OF_SPEECH_BY_LABEL: Record<string, PartOfSpeech> = {
  n: "noun",
  v: "verb",
  a: "adjective",
  adv: "adverb",
  pron: "pronoun",
  prep: "preposition",
  conj: "conjunction",
  interj: "interjection",
};
const LABEL_PATTERN = /[ ,](n|v|a|adv|pron|prep|conj|interj)\./;
/** An entry starts with a line of uppercase headwords that semicolons separate. */
const ENTRY_SEPARATOR_PATTERN = /\n\n(?=-?[A-Z][A-Z;'. -]*\n)/;
const SENSE_PREFIX_PATTERN = /^(Defn:|\d+\.)\s*/;

export type WebsterEntry = {
  partOfSpeech: PartOfSpeech;
  /** The first sentence of each current sense. */
  sentences: string[];
  /** The word that the entry refers to in place of a definition. */
  crossReference?: string;
};

/** Returns the text of each sense. A numbered label and the "Defn:" after it are one sense. */
function listSenseParagraphs(paragraphs: string[]): string[] {
  return paragraphs
    .join("\n")
    .replace(/^(\d+\.(?: pl\.)?(?: Etym:)?(?: ?(?:\([^)]*\)|\[[^\]]*\]))*)\nDefn:/gm, "$1")
    .split("\n")
    .filter((paragraph) => SENSE_PREFIX_PATTERN.test(paragraph))
    .map((paragraph) => paragraph.replace(SENSE_PREFIX_PATTERN, ""));
}

function parseEntry(body: string): WebsterEntry | undefined {
  const [header, ...paragraphs] = body.split("\n\n").map((text) => text.replace(/\s+/g, " "));
  const [grammar] = header.split(/Etym:|\[/);
  const label = LABEL_PATTERN.exec(grammar)?.[1];
  if (!label || isObsolete(header) || /\b(imp|p\. ?pr?)\./.test(grammar)) {
    return undefined;
  }
  const senses = listSenseParagraphs(paragraphs).filter((paragraph) => !isObsolete(paragraph));
  return {
    partOfSpeech: PARTS_OF_SPEECH_BY_LABEL[label],
    sentences: senses.flatMap((paragraph) => extractSentence(paragraph) ?? []),
    crossReference: extractCrossReference(senses.at(0) ?? ""),
  };
}

/** Parses Project Gutenberg's plain text of Webster's 1913 into the entries of each word. */
export function parseWebster(content: string): Map<string, WebsterEntry[]> {
  const entriesByWord = new Map<string, WebsterEntry[]>();
  for (const text of content.replaceAll("\r", "").split(ENTRY_SEPARATOR_PATTERN)) {
    const [headwordLine] = text.split("\n", 1);
    const entry = parseEntry(text.slice(headwordLine.length + 1));
    for (const word of new Set(headwordLine.toLowerCase().split("; "))) {
      if (entry && WORD_PATTERN.test(word)) {
        appendToGroup(entriesByWord, word, entry);
      }
    }
  }
  return entriesByWord;
}
