import { isHiddenFromAccessibility, screen, within } from "@testing-library/react-native";
import { Stack } from "expo-router";
import { ScrollView, StyleSheet } from "react-native";
import Modal from "react-native-modal";

import { buildEntry, buildFinishedGame, buildGame, repeatTurn } from "../builders";
import {
  enterPoints,
  fillField,
  pressButton,
  pressKeys,
  runTimer,
  selectMenuItem,
  typeMainWord,
} from "../harness/actions";
import { launchApp, launchGame } from "../harness/app";
import { advanceTime } from "../harness/clock";
import { fireLayout, setReduceMotion, setWindow, SMALL_PHONE } from "../harness/device";
import {
  findHostElements,
  getButton,
  getByName,
  getHeading,
  getName,
  getRole,
  listNames,
} from "../harness/queries";

const GAMES = [
  buildGame({ turns: [[24]] }),
  buildFinishedGame({ id: "finished", turns: [[24, 18]] }),
];

/** The advance width of a digit of Source Serif 4 Bold, relative to the font size. */
const DIGIT_WIDTH_RATIO = 0.569;

function isTextField({ type }) {
  return type === "TextInput";
}

function isControl(element) {
  return (
    isTextField(element) || (element.props.accessible && "onResponderRelease" in element.props)
  );
}

function describeControl(element) {
  const {
    width = 0,
    minWidth = 0,
    height = 0,
    minHeight = 0,
  } = StyleSheet.flatten(element.props.style);
  const name = getName(element);
  // A text field has an implicit role and fills the width of its row.
  return isTextField(element)
    ? { name, role: "textbox", size: minHeight }
    : {
        name,
        role: getRole(element),
        size: Math.min(Math.max(width, minWidth), Math.max(height, minHeight)),
      };
}

/** Returns each reachable control that lacks a role, a name or a 44-point target. */
function listDefectiveControls() {
  const controls = findHostElements(isControl).map((element) => ({
    element,
    ...describeControl(element),
  }));
  if (controls.length === 0) {
    throw new Error("Expected at least 1 control, found 0");
  }
  return controls
    .filter(({ name, role, size }) => name === "" || role === undefined || size < 44)
    .filter(({ element }) => !isHiddenFromAccessibility(element))
    .map(({ name, role, size }) => ({ name, role, size }));
}

/** Returns the factor that the system applies to a text element at a text size of 200%. */
function getSystemScale(props) {
  return props.allowFontScaling === false ? 1 : 2;
}

function getScaledWidth({ props }) {
  const { fontSize } = StyleSheet.flatten(props.style);
  return props.children.length * DIGIT_WIDTH_RATIO * fontSize * getSystemScale(props);
}

function getScaledLineHeight({ props }) {
  return StyleSheet.flatten(props.style).lineHeight * getSystemScale(props);
}

describe("every control has a role, a name and a 44-point target", () => {
  it.each([
    "/",
    "/new-game",
    "/settings",
    "/settings/licenses",
    "/dictionary",
    "/dictionary/two-letter-words",
    "/player-statistics",
    "/game/game-1",
    "/game/game-1/fullscreen",
    "/game/finished",
    "/game/finished/results",
    "/game/finished/share",
    "/unknown",
  ])("at %s", async (url) => {
    await launchApp({ games: GAMES, url });

    expect(listDefectiveControls()).toEqual([]);
  });

  it("on the page of a player", async () => {
    await launchApp({ games: GAMES, url: "/player-statistics" });

    await pressButton("Ana");

    expect(listDefectiveControls()).toEqual([]);
  });

  it.each(["Enter Ana’s points", "Game menu"])("in the sheet of the button %s", async (name) => {
    await launchGame();

    await pressButton(name);

    expect(listDefectiveControls()).toEqual([]);
  });

  it.each(["Rename players", "Timer length", "Dictionary", "Finish game"])(
    "in the sheet of the menu item %s",
    async (name) => {
      await launchGame();

      await selectMenuItem(name);

      expect(listDefectiveControls()).toEqual([]);
    },
  );

  it("in the word calculator", async () => {
    await launchGame();
    await typeMainWord("quake");

    await pressKeys("Add word", "Q, tile 1");

    expect(listDefectiveControls()).toEqual([]);
  });
});

describe("a screen reader", () => {
  it("can play a whole game without a gesture", async () => {
    const { services } = await launchApp();

    await pressButton("New game");
    await fillField("Player 1 name", "Ana");
    await pressButton("Start");
    await enterPoints("24");
    await enterPoints("18");
    await selectMenuItem("Finish game");
    await pressButton("Finish game");

    expect(services.announceText).toHaveBeenLastCalledWith("Ana wins by 6");
  });

  it("announces the new total and the next player", async () => {
    const { services } = await launchGame();

    await enterPoints("24");

    expect(services.announceText.mock.calls).toEqual([["Ana, total 24. Ben to play."]]);
  });

  it("announces the expiry and no tick", async () => {
    const { services } = await launchGame();
    await runTimer(1000);

    await advanceTime(119_000);

    expect(services.announceText.mock.calls).toEqual([["Time’s up for Ana"]]);
  });

  it("announces an inline error", async () => {
    const { services } = await launchGame();

    await enterPoints("1200");

    expect(services.announceText.mock.calls).toEqual([["Enter −999 to 999"]]);
  });

  it("cannot reach the Scoreboard under a sheet", async () => {
    await launchGame();

    await pressButton("Game menu");

    expect(listNames("Ana, turn 1")).toEqual([]);
  });
});

describe("Reduce Motion", () => {
  beforeEach(() => setReduceMotion(true));

  it("fades a sheet instead of sliding it", async () => {
    await launchGame();

    const { animationIn, animationOut } = screen.UNSAFE_getByType(Modal).props;

    expect([animationIn, animationOut]).toEqual(["fadeIn", "fadeOut"]);
  });

  it("fades between screens", async () => {
    await launchApp();

    expect(screen.UNSAFE_getByType(Stack).props.screenOptions.animation).toBe("fade");
  });

  it("scrolls the grid by one row without animation", async () => {
    await launchGame(buildGame({ turns: repeatTurn(10, [10, 10]) }));

    await fireLayout(getButton("Ana, turn 11"), { width: 358, height: 483 });

    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 46, animated: false });
  });
});

describe("text at 200% in a window that is 320 wide", () => {
  const EXTREME_GAME = buildGame({
    names: ["Ana", "Ben", "Cy", "Dee"],
    turns: repeatTurn(49, [-999, 999, 1, 1]),
  });

  it.each([
    ["Ana, turn 1", "−999"],
    ["Ana, total −48951", "−48951"],
  ])("fits the number of %p into one of four columns", async (name, text) => {
    await setWindow({ ...SMALL_PHONE, fontScale: 2 });

    await launchGame(EXTREME_GAME);

    // A column is (320 − 2 × 16 for the gutters − 44 for the turn labels) / 4 points wide.
    expect(getScaledWidth(within(getByName(name)).getByText(text))).toBeLessThan(61);
  });

  it("keeps a cell's points and caption within the row height", async () => {
    await setWindow({ ...SMALL_PHONE, fontScale: 2 });

    await launchGame(buildGame({ entries: [buildEntry(1, 0, 24, "quake")] }));

    const cell = within(getByName("Ana, turn 1"));
    const [pointsHeight, captionHeight] = ["24", "QUAKE"].map((text) =>
      getScaledLineHeight(cell.getByText(text)),
    );
    expect(pointsHeight + captionHeight).toBeLessThan(46);
  });

  it("lets prose scale to 200%", async () => {
    await setWindow({ ...SMALL_PHONE, fontScale: 2 });

    await launchApp();

    expect(getHeading("No games yet. Start a new one.")).toHaveProp("maxFontSizeMultiplier", 2);
  });
});
