import { buildTables } from "../tables";
import { buildSense, buildWordEntry } from "./builders";

function buildPlural(word: string, baseWord: string) {
  return buildWordEntry(word, {
    senses: [{ ...buildSense(`a ${baseWord}`), link: { relation: "Plural", baseWord } }],
  });
}

describe("buildTables", () => {
  it("stores the sense of two synonyms once", () => {
    const senses = [buildSense("a seat")];
    const tables = buildTables([
      buildWordEntry("couch", { senses }),
      buildWordEntry("sofa", { senses }),
    ]);
    expect(tables.senses).toEqual([[0, 0, "a seat"]]);
  });

  it("stores the link of two plurals with the same ending once", () => {
    const tables = buildTables([buildPlural("cities", "city"), buildPlural("ponies", "pony")]);
    expect(tables.links).toEqual([[0, "Plural", 3, "y"]]);
  });
});
