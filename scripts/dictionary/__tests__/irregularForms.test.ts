import { parseIrregularForms } from "../sources/irregularForms";

describe("parseIrregularForms", () => {
  it("maps a form to its base word", () => {
    expect([...parseIrregularForms("exceptions.geese = goose;")]).toEqual([["geese", "goose"]]);
  });

  it("removes the digit that follows a reserved word", () => {
    expect([...parseIrregularForms("exceptions.broke = break1;")]).toEqual([["broke", "break"]]);
  });
});
