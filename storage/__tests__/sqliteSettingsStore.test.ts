import { DEFAULT_SETTINGS } from "../../domain/settings";
import { openTestStores } from "../../test/sqliteTestStores";

describe("saveSettings", () => {
  it.each([
    { theme: "sepia" },
    { defaultTimerSeconds: -30 },
    { defaultTimerSeconds: 45 },
    { defaultTimerSeconds: 630 },
    { defaultRackRule: "other" },
  ])("rejects %j", async (change) => {
    const { settingsStore } = await openTestStores();

    await expect(
      settingsStore.saveSettings({ ...DEFAULT_SETTINGS, ...change }),
    ).rejects.toMatchObject({ code: "SQLITE_CONSTRAINT_CHECK" });
  });

  it("keeps a single row", async () => {
    const { database, settingsStore } = await openTestStores();
    await settingsStore.saveSettings(DEFAULT_SETTINGS);

    await settingsStore.saveSettings({ ...DEFAULT_SETTINGS, theme: "dark" });

    expect(await database.getAllAsync("SELECT theme FROM settings", [])).toEqual([
      { theme: "dark" },
    ]);
  });
});
