import { DEFAULT_SETTINGS, type Settings } from "../domain/settings";
import type { QueuedDatabase } from "./queuedDatabase";
import type { SettingsStore } from "./stores";

/** SQLite stores each boolean as 0 or 1. */
type SettingsRow = {
  [Key in keyof Settings]: Settings[Key] extends boolean ? number : Settings[Key];
};

const SELECT_SETTINGS = `
  SELECT
    theme, sound, haptics, default_timer_seconds AS defaultTimerSeconds,
    reset_timer_on_advance AS resetTimerOnAdvance, default_rack_rule AS defaultRackRule
  FROM settings`;

const REPLACE_SETTINGS = `
  INSERT OR REPLACE INTO settings (
    id, theme, sound, haptics, default_timer_seconds, reset_timer_on_advance, default_rack_rule
  )
  VALUES (1, ?, ?, ?, ?, ?, ?)`;

export function createSqliteSettingsStore(database: QueuedDatabase): SettingsStore {
  async function getSettings(): Promise<Settings> {
    const row = (await database.readRows<SettingsRow>(SELECT_SETTINGS, [])).at(0);
    if (row === undefined) {
      return DEFAULT_SETTINGS;
    }
    return {
      ...row,
      sound: row.sound === 1,
      haptics: row.haptics === 1,
      resetTimerOnAdvance: row.resetTimerOnAdvance === 1,
    };
  }

  function saveSettings(settings: Settings): Promise<void> {
    const parameters = [
      settings.theme,
      Number(settings.sound),
      Number(settings.haptics),
      settings.defaultTimerSeconds,
      Number(settings.resetTimerOnAdvance),
      settings.defaultRackRule,
    ];
    return database.runTransaction([{ sql: REPLACE_SETTINGS, parameters }]);
  }

  return { getSettings, saveSettings };
}
