import { parseDefinitionFiles } from "../supplement";
import { auditSupplement } from "../supplementAudit";
import { buildSense, buildSupplement, buildWordEntry } from "./builders";

describe("auditSupplement", () => {
  const definitions = parseDefinitionFiles([
    { name: "a.tsv", content: "een\tnoun\tPlural of ee." },
  ]);
  const supplement = buildSupplement({ definitions });

  it("reports a definition of a word that is not in the word list", () => {
    expect(auditSupplement(supplement, [])).toContain('definitions: "een" is not in the word list');
  });

  it("reports a link whose base word has no meaning", () => {
    const entry = buildWordEntry("een", { senses: [buildSense("plural of ee")] });
    expect(auditSupplement(supplement, [entry])).toEqual([
      'definitions: the link "Plural of ee." of "een" has no noun sense',
    ]);
  });

  it("accepts a resolved link", () => {
    const entry = buildWordEntry("een", {
      senses: [{ ...buildSense("an eye"), link: { relation: "Plural", baseWord: "ee" } }],
    });
    expect(auditSupplement(supplement, [entry])).toEqual([]);
  });
});
