import { screen } from "@testing-library/react-native";

import { buildGame } from "../builders";
import { doublePressButton, enterPoints, pressButton, pressKeys } from "../harness/actions";
import { launchGame } from "../harness/app";
import { listAlerts, listNames } from "../harness/queries";

async function openEmptyCell() {
  const app = await launchGame();
  await pressButton("Ana, turn 1, empty");
  return app;
}

describe("the keypad", () => {
  it("opens a filled cell with its value", async () => {
    await launchGame(buildGame({ turns: [[24]] }));

    await pressButton("Ana, turn 1");

    expect(listNames("Value")).toEqual(["Value, 24 points"]);
  });

  it.each([
    [["1", "1", "1"], "Ana, turn 1, 111 points"],
    [["Change sign", "5"], "Ana, turn 1, −5 points"],
    [["2", "4", "Delete digit"], "Ana, turn 1, 2 points"],
    [["8", "Plus 50"], "Ana, turn 1, 58 points"],
  ])("saves the keys %j as %p", async (keys, expectedName) => {
    await openEmptyCell();

    await pressKeys(...keys);
    await pressButton("Done");

    expect(listNames("Ana, turn 1")).toEqual([expectedName]);
  });

  it("shows the terms and their sum", async () => {
    await openEmptyCell();

    await pressKeys("2", "1", "Plus", "8");

    expect(screen.getByText("21 + 8 =")).toBeVisible();
    expect(listNames("Value")).toEqual(["Value, 29 points"]);
  });

  it("adds a penalty to the value of a filled cell", async () => {
    await launchGame(buildGame({ turns: [[24]] }));
    await pressButton("Ana, turn 1");

    await pressKeys("Plus", "5", "Change sign");
    await pressButton("Done");

    expect(listNames("Ana, turn 1")).toEqual(["Ana, turn 1, 19 points"]);
  });

  it("saves one 0 after a double press on Pass", async () => {
    await openEmptyCell();

    await doublePressButton("Pass");

    expect(listNames(/, turn 1,/)).toEqual(["Ana, turn 1, 0 points", "Ben, turn 1, empty"]);
  });

  it("shows an inline error for 1200 and saves nothing", async () => {
    const { gameStore } = await launchGame();

    await enterPoints("1200");

    expect(listAlerts()).toEqual(["Enter −999 to 999"]);
    expect(await gameStore.getGame("game-1")).toMatchObject({ entries: [] });
  });

  it("keeps an invalid value for correction", async () => {
    await launchGame();
    await enterPoints("1200");

    await pressKeys("Delete digit");

    expect(listNames("Value")).toEqual(["Value, 120 points"]);
    expect(listAlerts()).toEqual([]);
  });

  it("changes nothing when it is dismissed", async () => {
    await launchGame(buildGame({ turns: [[24]] }));
    await pressButton("Ana, turn 1");
    await pressKeys("9");

    await pressButton("Close");

    expect(listNames("Ana, turn 1")).toEqual(["Ana, turn 1, 24 points"]);
  });

  it("stays open when the second tap of a double press lands on Done", async () => {
    await launchGame();

    await pressKeys("Enter Ana’s points");
    await pressButton("Done");

    expect(listNames("Value")).toEqual(["Value, empty"]);
  });

  it("gives a haptic tick for a key", async () => {
    const { services } = await openEmptyCell();

    await pressKeys("2");

    expect(services.triggerHaptic.mock.calls).toEqual([["keyPress"]]);
  });

  it("gives no haptic when haptics are off", async () => {
    const { services } = await launchGame(buildGame(), { haptics: false });

    await enterPoints("2");

    expect(services.triggerHaptic).not.toHaveBeenCalled();
  });
});
