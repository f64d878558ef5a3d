import { createTextCorrector } from "../corrections";

describe("createTextCorrector", () => {
  const correctText = createTextCorrector(new Map([["to to", "to"]]));

  it("replaces a phrase", () => {
    expect(correctText("pertaining to to rain")).toBe("pertaining to rain");
  });

  it.each(["to touch", "into to", "to to-do lists"])(
    "keeps %s, where the phrase is not whole words",
    (text) => {
      expect(correctText(text)).toBe(text);
    },
  );

  it("matches a period literally", () => {
    expect(createTextCorrector(new Map([["a.", "an"]]))("at a. end")).toBe("at an end");
  });
});
