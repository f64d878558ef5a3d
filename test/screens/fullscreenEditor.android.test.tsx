import { typeMainWord } from "../harness/actions";
import { launchApp, launchGame } from "../harness/app";
import { getByName } from "../harness/queries";

describe("the keyboard's full-screen editor", () => {
  it("is disabled for the word calculator", async () => {
    await launchGame();

    await typeMainWord("quake");

    expect(getByName("Main word")).toHaveProp("disableFullscreenUI", true);
  });

  it("is disabled for the dictionary", async () => {
    await launchApp({ url: "/dictionary" });

    expect(getByName("Check a word")).toHaveProp("disableFullscreenUI", true);
  });
});
