import { fireEventAsync, screen } from "@testing-library/react-native";

import { buildFinishedGame, buildGame, repeatTurn } from "../builders";
import {
  doublePressButton,
  fillField,
  pressButton,
  pressKeys,
  selectMenuItem,
  selectRadio,
} from "../harness/actions";
import { launchGame } from "../harness/app";
import { getFocusedFieldName } from "../harness/device";
import {
  getByName,
  getByRole,
  getHeading,
  listAlerts,
  listNames,
  listTotals,
} from "../harness/queries";

const CLOSE_GAME = buildGame({ turns: [[404, 406]] });
const GAME_WITH_RACKS = buildFinishedGame({ turns: [[404, 406]], racks: ["", "AE"] });

async function openFinishSheet(game = CLOSE_GAME) {
  const app = await launchGame(game);
  await selectMenuItem("Finish game");
  return app;
}

describe("Finish game", () => {
  it("names the winner when it is used in the middle of a turn", async () => {
    await openFinishSheet(buildGame({ turns: [[24, 18], [25]] }));

    await pressButton("Finish game");

    expect(getHeading("Ana wins by 31")).toBeVisible();
  });

  it("keeps the totals when every rack is empty", async () => {
    await openFinishSheet(buildGame({ turns: [[24, 18], [25]] }));

    await pressButton("Finish game");

    expect(listTotals()).toEqual(["Ana, total 49", "Ben, total 18"]);
  });

  it("writes once after a double press", async () => {
    const { gameStore } = await openFinishSheet();
    const saveGame = jest.spyOn(gameStore, "saveGame");

    await doublePressButton("Finish game");

    expect(saveGame).toHaveBeenCalledTimes(1);
  });

  it("only opens the sheet after a double press on the button under the grid", async () => {
    const { gameStore } = await launchGame(buildGame({ turns: repeatTurn(50, [10, 9]) }));

    await pressKeys("Finish game", "Finish game");

    expect((await gameStore.getGame("game-1"))?.status).toBe("in_progress");
  });
});

describe("leftover tiles", () => {
  it("update the final totals as they are typed", async () => {
    await openFinishSheet(
      buildGame({ names: ["Ana", "Ben", "Cy", "Dee"], turns: [[100, 100, 100, 100]] }),
    );

    await fillField("Ben’s leftover tiles", "Q");
    await fillField("Cy’s leftover tiles", "AE");
    await fillField("Dee’s leftover tiles", "?");

    expect(listNames(/final total/)).toEqual([
      "Ana, final total 112",
      "Ben, final total 90",
      "Cy, final total 98",
      "Dee, final total 100",
    ]);
  });

  it.each([
    ["Home rules", ["Ana, total 406", "Ben, total 404"]],
    ["Club rules", ["Ana, total 408", "Ben, total 406"]],
  ])("decide the result under %s", async (ruleName, expectedTotals) => {
    await openFinishSheet();
    await fillField("Ben’s leftover tiles", "AE");
    await selectRadio(ruleName);

    await pressButton("Finish game");

    expect(listTotals()).toEqual(expectedTotals);
  });

  it.each([
    ["ABCDEFGH", "A rack holds at most 7 tiles"],
    ["AE", "Only one player can go out. Fill in the other racks."],
  ])("reject %s as the only rack of three players", async (rack, expectedMessage) => {
    await openFinishSheet(buildGame({ names: ["Ana", "Ben", "Cy"] }));
    await fillField("Ben’s leftover tiles", rack);

    await pressButton("Finish game");

    expect(listAlerts()).toEqual([expectedMessage]);
  });

  it("move to the next rack on Return", async () => {
    await openFinishSheet();

    await fireEventAsync(getByName("Ana’s leftover tiles"), "submitEditing");

    expect(getFocusedFieldName()).toBe("Ben’s leftover tiles");
  });

  it("default to the rule of the last finished game", async () => {
    await openFinishSheet();
    await selectRadio("Club rules");
    await pressButton("Finish game");
    await pressButton("Rematch");
    await pressButton("Start");

    await selectMenuItem("Finish game");

    expect(getByRole("radio", "Club rules")).toBeChecked();
  });

  it("keep the rule of their own game after the default has changed", async () => {
    await launchGame(GAME_WITH_RACKS, { defaultRackRule: "club" });

    expect(listTotals()).toEqual(["Ana, total 406", "Ben, total 404"]);
  });

  it("have their own row in the grid", async () => {
    await launchGame(GAME_WITH_RACKS);

    expect(listNames(/tiles left/)).toEqual(["Ana, tiles left, +2", "Ben, tiles left, −2"]);
  });

  it("do not count after the game is reopened", async () => {
    await launchGame(GAME_WITH_RACKS);

    await selectMenuItem("Reopen game");

    expect(listTotals()).toEqual(["Ana, total 404", "Ben, total 406"]);
    expect(listNames(/tiles left/)).toEqual([]);
  });

  it("count once when a reopened game is finished again", async () => {
    await launchGame(GAME_WITH_RACKS);
    await selectMenuItem("Reopen game");
    await selectMenuItem("Finish game");

    await pressButton("Finish game");

    expect(listTotals()).toEqual(["Ana, total 406", "Ben, total 404"]);
  });
});

describe("the Scoreboard of a finished game", () => {
  it("offers Reopen game instead of the keypad", async () => {
    const { services } = await launchGame(GAME_WITH_RACKS);
    services.confirmAction.mockResolvedValue(false);

    await pressButton("Ana, turn 1");

    expect(services.confirmAction.mock.calls).toMatchObject([[{ confirmLabel: "Reopen game" }]]);
    expect(listNames(/^(Done|Results)$/)).toEqual(["Results"]);
  });

  it("reopens the game when the user accepts the offer", async () => {
    await launchGame(GAME_WITH_RACKS);

    await pressButton("Ana, turn 1");

    expect(screen.getByText("Turn 2 · Ana to play")).toBeVisible();
  });

  it("leads back to the results", async () => {
    await launchGame(GAME_WITH_RACKS);

    await pressButton("Results");

    expect(getHeading("Ana wins by 2")).toBeVisible();
  });
});
