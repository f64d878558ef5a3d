import { DEFAULT_SETTINGS } from "../settings";

describe("DEFAULT_SETTINGS", () => {
  it.each([
    ["theme", "system"],
    ["sound", true],
    ["haptics", true],
    ["defaultTimerSeconds", 120],
    ["resetTimerOnAdvance", false],
    ["defaultRackRule", "home"],
  ])("sets %s to %j", (key, expected) => {
    expect(DEFAULT_SETTINGS[key]).toBe(expected);
  });
});
