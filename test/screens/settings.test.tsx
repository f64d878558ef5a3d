import { screen } from "@testing-library/react-native";
import { StatusBar } from "expo-status-bar";

import { pressButton, selectRadio, toggleSwitch } from "../harness/actions";
import { createApp, launchApp, relaunchApp, renderApp } from "../harness/app";
import { setSystemColorScheme } from "../harness/device";
import { suspendCalls } from "../harness/faults";
import { getHeading } from "../harness/queries";

function getStatusBarStyle() {
  return screen.UNSAFE_getByType(StatusBar).props.style;
}

describe("Settings", () => {
  it.each([
    ["Alert sound", false],
    ["Haptics", false],
    ["Reset for each player", true],
  ])("keep %s at %p after it is toggled and the app relaunches", async (name, checked) => {
    const app = await launchApp({ url: "/settings" });

    await toggleSwitch(name);
    await relaunchApp(app, "/settings");

    expect(screen.getByRole("switch", { name, checked })).toBeVisible();
  });

  it("apply the default timer length to the next game", async () => {
    await launchApp({ url: "/settings" });
    await pressButton("Longer timer");
    await pressButton("Back");

    await pressButton("New game");

    expect(screen.getByText("02:30")).toBeVisible();
  });

  it("save both of two changes that are made during a slow write", async () => {
    const { settingsStore } = await launchApp({ url: "/settings" });
    const resumeWrites = suspendCalls(settingsStore, "saveSettings");

    await selectRadio("Dark");
    await toggleSwitch("Haptics");
    await resumeWrites();

    expect(await settingsStore.getSettings()).toMatchObject({ theme: "dark", haptics: false });
  });

  it("state that the app is independent and collects no data", async () => {
    await launchApp({ url: "/settings" });

    expect(screen.getByText(/independent.+collects no data/)).toBeVisible();
  });
});

describe("the theme", () => {
  it.each([
    ["system", "light", "#33291D", "dark"],
    ["system", "dark", "#F0E8D8", "light"],
    ["light", "dark", "#33291D", "dark"],
    ["dark", "light", "#F0E8D8", "light"],
  ] as const)(
    "%p on a %s device has %s text and %s status bar content",
    async (theme, systemScheme, expectedColor, expectedStyle) => {
      setSystemColorScheme(systemScheme);

      await launchApp({ settings: { theme } });

      expect(getHeading("Tallyword")).toHaveStyle({ color: expectedColor });
      expect(getStatusBarStyle()).toBe(expectedStyle);
    },
  );

  it("changes as soon as it is selected", async () => {
    await launchApp({ url: "/settings" });

    await selectRadio("Dark");

    expect(getHeading("Settings")).toHaveStyle({ color: "#F0E8D8" });
  });

  it("is passed to the native views", async () => {
    const { services } = await launchApp({ url: "/settings" });

    await selectRadio("Dark");

    expect(services.setColorScheme).toHaveBeenLastCalledWith("dark");
    expect(services.setRootBackgroundColor).toHaveBeenLastCalledWith("#19140E");
  });
});

describe("the splash screen", () => {
  it("stays while the settings load", async () => {
    const app = createApp();
    suspendCalls(app.settingsStore, "getSettings");

    await renderApp(app);

    expect(app.services.hideSplashScreen).not.toHaveBeenCalled();
  });

  it("hides after the saved theme, and no other, has been applied", async () => {
    const app = createApp({ settings: { theme: "dark" } });
    const events: string[] = [];
    app.services.setColorScheme.mockImplementation((theme) => events.push(theme));
    app.services.hideSplashScreen.mockImplementation(() => events.push("hideSplashScreen"));

    await renderApp(app);

    expect(events).toEqual(["dark", "hideSplashScreen"]);
  });
});

describe("Word list and licenses", () => {
  it("says that the list is not official", async () => {
    await launchApp({ url: "/settings" });

    await pressButton("Word list and licenses");

    expect(screen.getByText("This is not an official tournament list")).toBeVisible();
  });

  it.each([
    ["SCOWL", /Kevin Atkinson/],
    ["WordNet 3.1", /Copyright 2011 by Princeton University/],
    ["Source Serif 4", /SIL OPEN FONT LICENSE/],
  ])("shows the notice of %s", async (name, expectedNotice) => {
    await launchApp({ url: "/settings/licenses" });

    await pressButton(name);

    expect(screen.getByText(expectedNotice)).toBeVisible();
  });
});
