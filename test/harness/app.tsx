import { getMockContext, renderRouter, screen } from "expo-router/testing-library";

import { ServicesContext } from "../../contexts/ServicesContext";
import type { Game } from "../../domain/game";
import type { Settings } from "../../domain/settings";
import { buildGame, TIMESTAMP } from "../builders";
import { createMemoryStores } from "../memoryStores";
import { advanceTime, waitForTransition } from "./clock";
import { resetDevice } from "./device";
import { createFakeServices } from "./fakeServices";

type StoredData = { games?: Game[]; settings?: Partial<Settings> };
type TestApp = ReturnType<typeof createApp>;

// React's development build captures a stack trace for each element, and Jest's limit is 100.
Error.stackTraceLimit = 10;

// Loading the routes here keeps their transformation out of the timeout of the first test.
const requireRoute = getMockContext("./app");
requireRoute.keys().forEach((routePath) => requireRoute(routePath));

beforeEach(async () => {
  jest.clearAllMocks();
  await resetDevice();
  // Each test starts five minutes after the timestamp of the builders.
  jest.useFakeTimers({ now: Date.parse(TIMESTAMP) + 5 * 60_000 });
});

/** Creates the stores and services without rendering, for a test that changes them first. */
export function createApp({ games, settings }: StoredData = {}) {
  const stores = createMemoryStores(games, settings);
  return { ...stores, services: createFakeServices(stores) };
}

/** Renders the real routes at `url`, and waits until the screen accepts presses. */
export async function renderApp({ services }: TestApp, url = "/") {
  renderRouter("./app", {
    initialUrl: url,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await advanceTime(0);
  await waitForTransition();
}

export async function launchApp({ url, ...storedData }: StoredData & { url?: string } = {}) {
  const app = createApp(storedData);
  await renderApp(app, url);
  return app;
}

/** Launches the app on the Scoreboard of `game`. */
export function launchGame(game = buildGame(), settings?: Partial<Settings>) {
  return launchApp({ games: [game], settings, url: `/game/${game.id}` });
}

/** Simulates a force-quit and a launch: a write that starts during the unmount is lost. */
export async function relaunchApp(app: TestApp, url = "/") {
  const saveGame = jest.spyOn(app.gameStore, "saveGame").mockResolvedValue();
  await screen.unmountAsync();
  saveGame.mockRestore();
  await renderApp(app, url);
}
