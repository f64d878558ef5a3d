import { openDatabaseAsync } from "expo-sqlite";

import { openNodeDatabase } from "../../test/nodeDatabase";
import { openStores } from "../gamesDatabase";

jest.mock("expo-sqlite", () => ({ openDatabaseAsync: jest.fn() }));

it("opens one connection for repeated calls", async () => {
  jest.mocked(openDatabaseAsync).mockResolvedValue(openNodeDatabase());

  await openStores();
  await openStores();

  expect(jest.mocked(openDatabaseAsync).mock.calls).toEqual([["tallyword.db"]]);
});
