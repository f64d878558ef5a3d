import { screen } from "@testing-library/react-native";

import { enterPoints, pressButton, selectMenuItem } from "../harness/actions";
import { launchGame } from "../harness/app";
import { pressAndroidBack } from "../harness/device";
import { rejectCalls } from "../harness/faults";
import { getByName, getHeading, listNames } from "../harness/queries";

describe("the back button", () => {
  it.each(["Enter Ana’s points", "Game menu", "Dictionary"])(
    "closes the sheet of %s and stays in the game",
    async (name) => {
      await launchGame();
      await pressButton(name);

      await pressAndroidBack();

      expect(listNames(/^(Close|Game menu)$/)).toEqual(["Game menu"]);
    },
  );

  it("returns from the two-letter words to the dictionary sheet", async () => {
    await launchGame();
    await pressButton("Dictionary");
    await pressButton("Two-letter words");

    await pressAndroidBack();

    expect(getByName("Check a word")).toBeOnTheScreen();
  });

  it("returns from the table view to the Scoreboard", async () => {
    await launchGame();
    await selectMenuItem("Table view");

    await pressAndroidBack();

    expect(screen).toHavePathname("/game/game-1");
  });

  it("returns from the Scoreboard to Home", async () => {
    await launchGame();

    await pressAndroidBack();

    expect(getHeading("Tallyword")).toBeVisible();
  });

  it("asks before it leaves a game with an unsaved entry", async () => {
    const { gameStore, services } = await launchGame();
    rejectCalls(gameStore, "saveGame");
    await enterPoints("24");

    await pressAndroidBack();

    expect(services.confirmAction.mock.calls).toMatchObject([[{ title: "Leave without saving?" }]]);
  });
});
