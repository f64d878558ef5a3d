import notices from "../../../assets/dictionary/notices.json";
import { unwrapParagraphs } from "../notices";

describe("unwrapParagraphs", () => {
  it("joins wrapped lines and keeps paragraph breaks", () => {
    expect(unwrapParagraphs("  One\n  two.  \n  \n  Three.\n")).toBe("One two.\n\nThree.");
  });

  it("starts a paragraph at a numbered clause", () => {
    expect(unwrapParagraphs("1. One\n   two.\n2. Three.")).toBe("1. One two.\n\n2. Three.");
  });
});

describe("notices.json", () => {
  it("contains the UKACD notice verbatim", () => {
    expect(notices[0].notice).toContain(
      "Copyright (c) J Ross Beresford 1993-1999. All Rights Reserved.\n\n" +
        "The following restriction is placed on the use of this publication: if The UK Advanced " +
        "Cryptics Dictionary is used in a software package or redistributed in any form, the " +
        "copyright notice must be prominently displayed and the text of this document must be " +
        "included verbatim.\n\n" +
        "There are no other restrictions: I would like to see the list distributed as widely as " +
        "possible.",
    );
  });
});
