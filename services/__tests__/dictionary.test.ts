import {
  deleteDatabaseAsync,
  importDatabaseFromAssetAsync,
  openDatabaseAsync,
  type SQLiteDatabase,
} from "expo-sqlite";

import manifest from "../../assets/dictionary/manifest.json";
import { openDictionaryStore } from "../dictionary";

jest.mock("expo-sqlite", () => ({
  deleteDatabaseAsync: jest.fn(),
  importDatabaseFromAssetAsync: jest.fn(),
  openDatabaseAsync: jest.fn(),
}));
// Metro turns an asset into a numeric id.
jest.mock("../../assets/dictionary/dictionary.db", () => 7);

/** Mocks expo-sqlite with a copy that is invalid until it is imported. Returns the call log. */
function mockInvalidCopy() {
  const calls: string[] = [];
  const manifestRows: unknown[] = [];
  jest.mocked(openDatabaseAsync).mockImplementation(async (name) => {
    calls.push(`open ${name}`);
    return {
      getAllAsync: async () => manifestRows,
      closeAsync: async () => calls.push(`close ${name}`),
    } as unknown as SQLiteDatabase;
  });
  jest.mocked(deleteDatabaseAsync).mockImplementation(async (name) => {
    calls.push(`delete ${name}`);
  });
  jest.mocked(importDatabaseFromAssetAsync).mockImplementation(async (name, source) => {
    calls.push(`import ${name} ${JSON.stringify(source)}`);
    manifestRows.push(manifest);
  });
  return calls;
}

describe("openDictionaryStore", () => {
  it("closes and deletes an invalid copy before it imports the asset", async () => {
    const calls = mockInvalidCopy();
    await openDictionaryStore();
    expect(calls).toEqual([
      "open dictionary.db",
      "close dictionary.db",
      "delete dictionary.db",
      'import dictionary.db {"assetId":7,"forceOverwrite":true}',
      "open dictionary.db",
    ]);
  });
});
