export type Synset = {
  /** The number of the lexicographer file, which is a semantic class such as noun.animal. */
  lexicographerFile: string;
  /** The synonyms in their original case. The first is the usual name of the concept. */
  lemmas: string[];
  /** Whether the synset is one named person, place or thing. */
  isInstance: boolean;
  hypernymOffset?: string;
  usageDomainOffsets: string[];
  gloss: string;
};

/** Parses a WordNet data file into its synsets, keyed by offset. */
export function parseSynsets(content: string): Map<string, Synset> {
  const synsets = new Map<string, Synset>();
  for (const [, header, gloss] of content.matchAll(/^(\d{8} .*? )\| (.*)$/gm)) {
    const [offset, lexicographerFile, , lemmaCount, ...fields] = header.split(" ");
    synsets.set(offset, {
      lexicographerFile,
      lemmas: Array.from({ length: Number.parseInt(lemmaCount, 16) }, (_, index) =>
        // An adjective can carry a position marker, as in "galore(ip)".
        fields[2 * index].replace(/\(\w+\)$/, "").replaceAll("_", " "),
      ),
      isInstance: header.includes(" @i "),
      hypernymOffset: / @ (\d{8})/.exec(header)?.[1],
      usageDomainOffsets: Array.from(header.matchAll(/ ;u (\d{8})/g), (match) => match[1]),
      gloss,
    });
  }
  return synsets;
}
