import { buildGame } from "../builders";
import { enterPoints, pressButton, runTimer, selectMenuItem } from "../harness/actions";
import { launchGame } from "../harness/app";
import { getHeading, listNames, listTimerNames, listTotals } from "../harness/queries";

describe("the table view", () => {
  it("shows whose turn it is, the totals and the running timer", async () => {
    await launchGame(buildGame({ timerSeconds: 30, turns: [[24]] }));
    await runTimer(10_000);

    await selectMenuItem("Table view");

    expect(getHeading("Ben to play")).toBeVisible();
    expect(listTotals()).toEqual(["Ana, total 24", "Ben, total 0"]);
    expect(listTimerNames()).toEqual(["Time remaining 00:20", "Pause timer"]);
  });

  it("accepts points", async () => {
    await launchGame();
    await selectMenuItem("Table view");

    await enterPoints("24");

    expect(listNames(/, total /)).toEqual(["Ana, total 24", "Ben, total 0, to play"]);
  });

  it("chimes once, although the Scoreboard is mounted beneath it", async () => {
    const { services } = await launchGame(buildGame({ timerSeconds: 30 }));
    await selectMenuItem("Table view");

    await runTimer(30_000);

    expect(services.playChime).toHaveBeenCalledTimes(1);
  });

  it("keeps the screen on with the timer off", async () => {
    const { services } = await launchGame(buildGame({ timerSeconds: 0 }));

    await selectMenuItem("Table view");

    expect(services.setKeepAwake.mock.calls).toEqual([[true]]);
  });

  it("lets the screen sleep after it is closed", async () => {
    const { services } = await launchGame();
    await selectMenuItem("Table view");

    await pressButton("Close");

    expect(services.setKeepAwake).toHaveBeenLastCalledWith(false);
  });
});
