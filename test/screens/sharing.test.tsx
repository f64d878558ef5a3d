import { screen } from "@testing-library/react-native";

import { buildFinishedGame, buildGame } from "../builders";
import { doublePressButton, pressButton, pressKeys, selectMenuItem } from "../harness/actions";
import { launchApp, launchGame } from "../harness/app";
import { advanceTime } from "../harness/clock";
import { rejectCalls, suspendCalls } from "../harness/faults";
import { listAlerts, listNames } from "../harness/queries";

const SUNDAY_GAME = buildGame({ title: "Sunday game", turns: [[24, 38], [0]] });
const MESSAGE = "Sunday game — Turn 2: Ana 24, Ben 38";
const TABLE_HTML = expect.stringMatching(/Sunday game.*<table.*Ana.*38.*<\/table>/s);

function launchPreview(game = SUNDAY_GAME) {
  return launchApp({ games: [game], url: "/game/game-1/share" });
}

describe("sharing from the menu", () => {
  it("composes a message with the totals in seat order", async () => {
    const { services } = await launchGame(SUNDAY_GAME);

    await selectMenuItem("Share as message");

    expect(services.composeSms.mock.calls).toEqual([[MESSAGE]]);
  });

  it("composes an e-mail with a subject and the table", async () => {
    const { services } = await launchGame(SUNDAY_GAME);

    await selectMenuItem("E-mail table");

    expect(services.composeMail.mock.calls).toMatchObject([
      [{ subject: "Sunday game — scores, 3 January 2027", htmlBody: TABLE_HTML }],
    ]);
  });

  it("prints the table", async () => {
    const { services } = await launchGame(SUNDAY_GAME);

    await selectMenuItem("Print");

    expect(services.printHtml.mock.calls).toEqual([[TABLE_HTML]]);
  });

  it("passes the message to the share sheet when SMS is unavailable", async () => {
    const { services } = await launchGame(SUNDAY_GAME);
    services.composeSms.mockResolvedValue("unavailable");

    await selectMenuItem("Share as message");

    expect(services.shareText.mock.calls).toEqual([[MESSAGE]]);
  });

  it("says that mail is unavailable and opens the share sheet with the table", async () => {
    const { services } = await launchGame(SUNDAY_GAME);
    services.composeMail.mockResolvedValue("unavailable");

    await selectMenuItem("E-mail table");

    expect(listAlerts()).toEqual(["Mail is not available"]);
    expect(services.sharePdf.mock.calls).toEqual([[TABLE_HTML]]);
  });

  it("opens no dialog while the menu is closing", async () => {
    const { services } = await launchGame(SUNDAY_GAME);
    await pressButton("Game menu");

    await pressKeys("Print");

    expect(services.printHtml).not.toHaveBeenCalled();
  });

  it("opens one dialog after a double press", async () => {
    const { services } = await launchGame(SUNDAY_GAME);
    await pressButton("Game menu");

    await doublePressButton("Print");

    expect(services.printHtml).toHaveBeenCalledTimes(1);
  });
});

describe("the preview", () => {
  it("keeps an empty cell distinct from 0", async () => {
    await launchPreview();

    expect(listNames(/^(Turn \d+|Total):/)).toEqual([
      "Turn 1: Ana 24, Ben 38",
      "Turn 2: Ana 0, Ben –",
      "Total: Ana 24, Ben 38",
    ]);
  });

  it("shows the date on which the game was created", async () => {
    await launchPreview({ ...SUNDAY_GAME, createdAt: "2026-12-25T12:00:00.000Z" });

    expect(screen.getByText("25 December 2026 · Ben leads by 14")).toBeVisible();
  });

  it("opens from a finished game and includes its leftover tiles", async () => {
    await launchGame(buildFinishedGame({ turns: [[404, 406]], racks: ["", "AE"] }));

    await pressButton("Share scores");

    expect(listNames(/^(Tiles left|Total):/)).toEqual([
      "Tiles left: Ana +2, Ben −2",
      "Total: Ana 406, Ben 404",
    ]);
  });

  it("opens one dialog after a double press", async () => {
    const { services } = await launchPreview();

    await doublePressButton("E-mail");

    expect(services.composeMail).toHaveBeenCalledTimes(1);
  });

  // Each adapter resolves a cancelled dialog like a completed one.
  it.each([
    ["Message", "composeSms"],
    ["E-mail", "composeMail"],
    ["Print", "printHtml"],
  ] as const)(
    "shows no error and no fallback after %s is cancelled",
    async (buttonName, serviceName) => {
      const { services } = await launchPreview();
      const cancelDialog = suspendCalls(services, serviceName);
      await pressButton(buttonName);
      await advanceTime(5000);

      await cancelDialog();

      expect(listAlerts()).toEqual([]);
      expect(services.shareText).not.toHaveBeenCalled();
      expect(services.sharePdf).not.toHaveBeenCalled();
    },
  );

  it.each([
    ["Message", "composeSms", "Couldn’t share the scores"],
    ["E-mail", "composeMail", "Couldn’t share the table"],
    ["Print", "printHtml", "Couldn’t print the score sheet"],
  ] as const)("reports a failure of %s", async (buttonName, serviceName, expectedMessage) => {
    const { services } = await launchPreview();
    rejectCalls(services, serviceName);

    await pressButton(buttonName);

    expect(listAlerts()).toEqual([expectedMessage]);
  });

  it.each([
    ["Message", "composeSms", "shareText", "Couldn’t share the scores"],
    ["E-mail", "composeMail", "sharePdf", "Couldn’t share the table"],
  ] as const)(
    "reports a failure of the share sheet that replaces %s",
    async (buttonName, serviceName, fallbackName, expectedMessage) => {
      const { services } = await launchPreview();
      services[serviceName].mockResolvedValue("unavailable");
      rejectCalls(services, fallbackName);

      await pressButton(buttonName);

      expect(listAlerts()).toEqual([expectedMessage]);
    },
  );

  it("accepts another attempt after a failure", async () => {
    const { services } = await launchPreview();
    services.printHtml.mockRejectedValueOnce(new Error("injected failure of printHtml"));
    await pressButton("Print");
    await advanceTime(1000);

    await pressButton("Print");

    expect(services.printHtml).toHaveBeenCalledTimes(2);
  });
});
