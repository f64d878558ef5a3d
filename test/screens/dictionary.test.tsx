import { fireEventAsync, screen } from "@testing-library/react-native";
import { ScrollView, TextInput } from "react-native";

import { buildGame } from "../builders";
import {
  enterPoints,
  fillField,
  pressButton,
  selectMenuItem,
  selectRadio,
} from "../harness/actions";
import { createApp, launchApp, launchGame, renderApp } from "../harness/app";
import { advanceTime } from "../harness/clock";
import { fireLayout } from "../harness/device";
import { dictionaryStore } from "../harness/fakeServices";
import { rejectCalls, suspendCalls } from "../harness/faults";
import { getByName, getHeading, listAlerts, listNames } from "../harness/queries";

function launchDictionary() {
  return launchApp({ url: "/dictionary" });
}

function listVerdicts() {
  return screen.queryAllByText(/^(Valid|Not found|Play is .+)$/).map(({ props }) => props.children);
}

async function checkPlay(text: string) {
  await selectRadio("Challenge");
  await fillField("Words in the play", text);
  await pressButton("Check play");
}

describe("Look up", () => {
  it.each([
    ["QUIZ", "Valid"],
    [" QUIZ ", "Valid"],
    ["qzx", "Not found"],
  ])("answers %p with %p as it is typed", async (text, expectedVerdict) => {
    await launchDictionary();

    await fillField("Check a word", text);

    expect(listVerdicts()).toEqual([expectedVerdict]);
  });

  it("announces the verdict with the normalized word", async () => {
    const { services } = await launchDictionary();

    await fillField("Check a word", "café");
    await advanceTime(500);

    expect(services.announceText.mock.calls).toEqual([["cafe: Valid"]]);
  });

  it("does not announce a verdict that the next keystroke replaces", async () => {
    const { services } = await launchDictionary();
    await fillField("Check a word", "qui");

    await fillField("Check a word", "quiz");
    await advanceTime(500);

    expect(services.announceText.mock.calls).toEqual([["quiz: Valid"]]);
  });

  it("shows the definition", async () => {
    await launchDictionary();

    await fillField("Check a word", "geese");

    expect(screen.getAllByText(/Plural of goose/)[0]).toBeVisible();
  });

  it.each([
    ["q", "Type at least 2 letters."],
    ["acknowledgmentss", "A word has at most 15 letters."],
  ])("answers %p with %p and no verdict", async (text, expectedMessage) => {
    await launchDictionary();

    await fillField("Check a word", text);

    expect(screen.getByText(expectedMessage)).toBeVisible();
    expect(listVerdicts()).toEqual([]);
  });

  it("suggests 20 words with the same prefix", async () => {
    await launchDictionary();

    await fillField("Check a word", "qu");

    expect(listNames(/^qu[a-z]+$/)).toHaveLength(20);
  });

  it("looks up a pressed suggestion", async () => {
    await launchDictionary();
    await fillField("Check a word", "quiz");

    await pressButton("quizzes");

    expect(getByName("Check a word")).toHaveDisplayValue("quizzes");
  });

  it("scrolls the verdict into the viewport that remains above the keyboard", async () => {
    jest
      .mocked(TextInput.prototype.measureLayout)
      .mockImplementation((_, onMeasured) => onMeasured(0, 120, 300, 56));
    await launchDictionary();
    const field = getByName("Check a word");
    await fireEventAsync(field, "contentSizeChange", 358, 800);
    await fireEventAsync(field, "focus");

    await fireLayout(field, { width: 358, height: 280 });

    // The field ends at offset 176, and the verdict ends 170 points below it.
    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 66, animated: true });
  });

  it("turns autocorrect off", async () => {
    await launchDictionary();

    expect(getByName("Check a word")).toHaveProp("autoCorrect", false);
  });
});

describe("a slow answer", () => {
  async function launchWithStoreCopy() {
    const { services } = await launchDictionary();
    const store = { ...dictionaryStore };
    services.openDictionaryStore.mockResolvedValue(store);
    return store;
  }

  it("does not leave the previous verdict under the new word", async () => {
    const store = await launchWithStoreCopy();
    await fillField("Check a word", "quiz");
    suspendCalls(store, "queryWord");

    await fillField("Check a word", "quizx");

    expect(listVerdicts()).toEqual([]);
  });

  it("never appears under a newer query", async () => {
    const store = await launchWithStoreCopy();
    const resumeLookup = suspendCalls(store, "queryWord");
    await fillField("Check a word", "qzx");
    store.queryWord = dictionaryStore.queryWord;
    await fillField("Check a word", "quiz");

    await resumeLookup();

    expect(listVerdicts()).toEqual(["Valid"]);
  });
});

describe("the import", () => {
  it("does not start for Home or for scoring", async () => {
    const { services } = await launchApp({ games: [buildGame()] });

    await pressButton("Word game");
    await enterPoints("7");

    expect(services.openDictionaryStore).not.toHaveBeenCalled();
  });

  it("shows a loading state", async () => {
    const app = createApp();
    suspendCalls(app.services, "openDictionaryStore");

    await renderApp(app, "/dictionary");

    expect(screen.getByText("Getting the dictionary ready…")).toBeVisible();
  });

  it("is followed by the verdict for a word that was typed meanwhile", async () => {
    const app = createApp();
    const resumeImport = suspendCalls(app.services, "openDictionaryStore");
    await renderApp(app, "/dictionary");
    await fillField("Check a word", "quiz");

    await resumeImport();

    expect(listVerdicts()).toEqual(["Valid"]);
  });
});

describe.each([
  ["Look up", () => fillField("Check a word", "quiz"), "Valid"],
  ["Challenge", () => checkPlay("quiz"), "Play is valid"],
])("a failed import in %s", (_, checkWord, expectedVerdict) => {
  it("shows an error and no verdict", async () => {
    const { services } = await launchDictionary();
    rejectCalls(services, "openDictionaryStore");

    await checkWord();

    expect(listAlerts()).toEqual(["Couldn’t open the dictionary"]);
    expect(listVerdicts()).toEqual([]);
  });

  it("gives the verdict on Retry", async () => {
    const { services } = await launchDictionary();
    services.openDictionaryStore.mockRejectedValueOnce(new Error("injected import failure"));
    await checkWord();

    await pressButton("Retry");

    expect(listVerdicts()).toEqual([expectedVerdict]);
  });
});

describe("Challenge", () => {
  it.each([
    ["geese qi", "Play is valid"],
    ["geese qzx", "Play is not valid"],
  ])("answers %p with the one verdict %p", async (text, expectedVerdict) => {
    await launchDictionary();

    await checkPlay(text);

    expect(listVerdicts()).toEqual([expectedVerdict]);
  });

  it("shows no suggestion, definition or invalid word", async () => {
    await launchDictionary();

    await checkPlay("geese qzx");

    expect(screen.queryByText(/Starts with|goose|Not found/)).toBeNull();
  });

  it("names the invalid words on request", async () => {
    await launchDictionary();
    await checkPlay("qzx geese london");

    await pressButton("Show which word");

    expect(listAlerts()).toEqual(["Not found: QZX, LONDON"]);
  });

  it("hides the invalid words again for the next play", async () => {
    await launchDictionary();
    await checkPlay("qzx geese");
    await pressButton("Show which word");

    await checkPlay("london geese");

    expect(listAlerts()).toEqual([]);
  });

  it("removes the verdict when the text changes", async () => {
    await launchDictionary();
    await checkPlay("geese");

    await fillField("Words in the play", "geese qi");

    expect(listVerdicts()).toEqual([]);
  });

  it("rejects an empty play inline", async () => {
    await launchDictionary();

    await checkPlay(" ");

    expect(listAlerts()).toEqual(["Type at least one word."]);
  });
});

describe("the two-letter words", () => {
  it("are grouped by first letter, each with its definition", async () => {
    await launchDictionary();

    await pressButton("Two-letter words");

    expect(getHeading("A")).toBeVisible();
    expect(getByName(/^AA, noun: .*lava/i)).toBeVisible();
  });
});

describe("the dictionary over a game", () => {
  it.each([
    ["header", pressButton],
    ["menu", selectMenuItem],
  ])("opens from the %s without leaving the game", async (_, pressControl) => {
    await launchGame();

    await pressControl("Dictionary");
    await fillField("Check a word", "quiz");

    expect(listVerdicts()).toEqual(["Valid"]);
    expect(screen).toHavePathname("/game/game-1");
  });

  it("opens the two-letter words inside the sheet", async () => {
    await launchGame();
    await pressButton("Dictionary");

    await pressButton("Two-letter words");

    expect(getByName("AA")).toBeOnTheScreen();
    expect(screen).toHavePathname("/game/game-1");
  });

  it("keeps the typed text while the two-letter words are shown", async () => {
    await launchGame();
    await pressButton("Dictionary");
    await fillField("Check a word", "q");

    await pressButton("Two-letter words");
    await pressButton("Back");

    expect(getByName("Check a word")).toHaveDisplayValue("q");
  });
});
