import { act, fireEventAsync, screen } from "@testing-library/react-native";
import { LinearGradient } from "expo-linear-gradient";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { buildGame } from "../builders";
import {
  enterPoints,
  performAccessibilityAction,
  pressButton,
  pressKeys,
  runTimer,
  selectMenuItem,
  selectRadio,
} from "../harness/actions";
import { launchGame, relaunchApp } from "../harness/app";
import { advanceTime } from "../harness/clock";
import { setAppState } from "../harness/device";
import { getByRole, getHeading, listNames, listTimerNames } from "../harness/queries";

const TIMED_GAME = buildGame({ timerSeconds: 30 });

async function doubleTapTimer() {
  await act(async () => fireGestureHandler(getByGestureTestId("timer-double-tap")));
}

describe("the timer", () => {
  it("stays at 00:20 when it is paused there", async () => {
    await launchGame(TIMED_GAME);
    await runTimer(10_000);

    await pressButton("Pause timer");
    await advanceTime(5000);

    expect(listTimerNames()).toEqual(["Time remaining 00:20", "Start timer"]);
  });

  it("explains the double tap while paused", async () => {
    await launchGame(buildGame({ timerRemaining: 20 }));

    expect(
      screen.getByText("Double-tap to reset", { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });

  it("is idle at the full time after a double tap", async () => {
    await launchGame(TIMED_GAME);
    await runTimer(10_000);
    await pressButton("Pause timer");

    await doubleTapTimer();

    expect(listTimerNames()).toEqual(["Time remaining 00:30", "Start timer"]);
  });

  it("offers the reset as a screen-reader action", async () => {
    await launchGame(TIMED_GAME);
    await runTimer(10_000);

    await performAccessibilityAction(getByRole("timer", "Time remaining 00:20"), "Reset timer");

    expect(listTimerNames()).toEqual(["Time remaining 00:30", "Start timer"]);
  });

  it("ignores a change of the wall clock", async () => {
    await launchGame(TIMED_GAME);
    await runTimer(5000);

    jest.setSystemTime(Date.now() + 3_600_000);
    await advanceTime(5500);

    expect(listTimerNames()).toEqual(["Time remaining 00:20", "Pause timer"]);
  });

  it("takes a new length from the menu", async () => {
    await launchGame(TIMED_GAME);
    await runTimer(5000);
    await selectMenuItem("Timer length");

    await pressButton("Longer timer");
    await pressButton("Save");

    expect(listTimerNames()).toEqual(["Time remaining 01:00", "Start timer"]);
  });

  it("is absent when the timer is off", async () => {
    await launchGame(buildGame({ timerSeconds: 0 }));

    expect(listTimerNames()).toEqual([]);
  });
});

describe("expiry", () => {
  it("chimes once and stays at 00:00", async () => {
    const { services } = await launchGame(TIMED_GAME);

    await runTimer(30_000);
    await advanceTime(60_000);

    expect(services.playChime).toHaveBeenCalledTimes(1);
    expect(listTimerNames()).toEqual(["Time remaining 00:00", "Reset timer"]);
  });

  it("gives a haptic without a chime when the sound is off", async () => {
    const { services } = await launchGame(TIMED_GAME, { sound: false });

    await runTimer(30_000);

    expect(services.triggerHaptic).toHaveBeenLastCalledWith("expiry");
    expect(services.playChime).not.toHaveBeenCalled();
  });

  it("only pulses when the sound and haptics are off", async () => {
    const { services } = await launchGame(TIMED_GAME, { sound: false, haptics: false });

    await runTimer(30_000);
    await advanceTime(2999);

    expect(screen.getByTestId("timer-pulse")).toBeOnTheScreen();
    expect(services.triggerHaptic).not.toHaveBeenCalled();
  });

  it("stops pulsing after three seconds", async () => {
    await launchGame(TIMED_GAME);
    await runTimer(30_000);

    await advanceTime(3000);

    expect(screen.queryByTestId("timer-pulse")).toBeNull();
  });

  it("stays red after the pulse", async () => {
    await launchGame(TIMED_GAME);
    await runTimer(30_000);

    await advanceTime(3000);

    const gradients = screen.UNSAFE_getAllByType(LinearGradient).map(({ props }) => props.colors);
    expect(gradients).toContainEqual(["#A8442F", "#7C2C1E"]);
  });

  it("says whose time is up", async () => {
    await launchGame(buildGame({ timerSeconds: 30, turns: [[24]] }));

    await runTimer(30_000);

    expect(screen.getByText("Turn 1 · Time’s up for Ben")).toBeVisible();
  });

  it("changes no score", async () => {
    await launchGame(buildGame({ timerSeconds: 30, turns: [[24]] }));

    await runTimer(30_000);

    expect(listNames(/, turn 1,/)).toEqual(["Ana, turn 1, 24 points", "Ben, turn 1, empty"]);
  });

  it("stops the chime and the pulse on Reset", async () => {
    const { services } = await launchGame(TIMED_GAME);
    await runTimer(30_000);

    await pressKeys("Reset timer");

    expect(services.stopChime).toHaveBeenCalledTimes(1);
    expect(screen.queryByTestId("timer-pulse")).toBeNull();
  });

  it.each([
    ["a running", 10_000],
    ["an expired", 30_000],
  ])("chimes exactly once after the reset of %s timer", async (_, elapsedMs) => {
    const { services } = await launchGame(TIMED_GAME);
    await runTimer(elapsedMs);
    await doubleTapTimer();
    services.playChime.mockClear();

    await runTimer(90_000);

    expect(services.playChime).toHaveBeenCalledTimes(1);
  });

  it("does not chime again when the game is opened again", async () => {
    const app = await launchGame(TIMED_GAME);
    await runTimer(30_000);

    await relaunchApp(app, "/game/game-1");

    expect(listTimerNames()).toEqual(["Time remaining 00:00", "Reset timer"]);
    expect(app.services.playChime).toHaveBeenCalledTimes(1);
  });

  it("does not chime after the game was finished with 10 seconds left", async () => {
    const { services } = await launchGame(TIMED_GAME);
    await runTimer(19_500);
    await selectMenuItem("Finish game");

    await pressButton("Finish game");
    await advanceTime(60_000);

    expect(services.playChime).not.toHaveBeenCalled();
  });
});

describe("a running timer", () => {
  it("continues under a sheet", async () => {
    await launchGame(TIMED_GAME);
    await runTimer(0);

    await pressButton("Dictionary");
    await advanceTime(10_000);
    await fireEventAsync(getHeading("Dictionary"), "accessibilityEscape");

    expect(listTimerNames()).toEqual(["Time remaining 00:20", "Pause timer"]);
  });

  it("pauses for a challenge", async () => {
    await launchGame(TIMED_GAME);
    await runTimer(10_000);
    await pressButton("Dictionary");

    await selectRadio("Challenge");
    await advanceTime(60_000);
    await fireEventAsync(getHeading("Dictionary"), "accessibilityEscape");

    expect(listTimerNames()).toEqual(["Time remaining 00:20", "Start timer"]);
  });

  it("pauses in the background and stays paused", async () => {
    await launchGame(TIMED_GAME);
    await runTimer(10_000);

    await setAppState("background");
    await advanceTime(60_000);
    await setAppState("active");

    expect(listTimerNames()).toEqual(["Time remaining 00:20", "Start timer"]);
  });

  it("is saved when the app becomes inactive", async () => {
    const app = await launchGame(TIMED_GAME);
    await runTimer(10_000);

    await setAppState("inactive");
    await relaunchApp(app, "/game/game-1");

    expect(listTimerNames()).toEqual(["Time remaining 00:20", "Start timer"]);
  });

  it("pauses when the user goes Home", async () => {
    await launchGame(TIMED_GAME);
    await runTimer(10_000);

    await pressButton("Back");
    await advanceTime(60_000);
    await pressButton("Word game");

    expect(listTimerNames()).toEqual(["Time remaining 00:20", "Start timer"]);
  });

  it("pauses under the share preview", async () => {
    await launchGame(TIMED_GAME);
    await runTimer(10_000);

    await selectMenuItem("Preview score sheet");
    await advanceTime(60_000);
    await pressButton("Back");

    expect(listTimerNames()).toEqual(["Time remaining 00:20", "Start timer"]);
  });

  it("keeps the screen on until it is paused", async () => {
    const { services } = await launchGame(TIMED_GAME);
    await runTimer(10_000);

    await pressButton("Pause timer");

    expect(services.setKeepAwake.mock.calls).toEqual([[true], [false]]);
  });

  it("continues after an entry by default", async () => {
    await launchGame(TIMED_GAME);
    await runTimer(10_000);

    await enterPoints("7");

    expect(listTimerNames()).toEqual(["Time remaining 00:20", "Pause timer"]);
  });
});

describe("Reset for each player", () => {
  it("restarts a running timer after a new entry", async () => {
    await launchGame(TIMED_GAME, { resetTimerOnAdvance: true });
    await runTimer(10_000);

    await enterPoints("7");

    expect(listTimerNames()).toEqual(["Time remaining 00:30", "Pause timer"]);
  });

  it("does not apply to a correction", async () => {
    await launchGame(buildGame({ timerSeconds: 30, turns: [[24]] }), { resetTimerOnAdvance: true });
    await runTimer(10_000);

    await enterPoints("7", "Ana, turn 1");

    expect(listTimerNames()).toEqual(["Time remaining 00:20", "Pause timer"]);
  });
});
