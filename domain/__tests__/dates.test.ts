import { formatFullDate, formatRelativeTime } from "../dates";

/** Converts `localTime` to UTC, so that the tests pass in every time zone. */
function getTimestamp(localTime) {
  return new Date(localTime).toISOString();
}

describe("formatFullDate", () => {
  it.each(["2027-01-03T00:05", "2027-01-03T23:55"])("returns the local date of %s", (localTime) => {
    expect(formatFullDate(getTimestamp(localTime))).toBe("3 January 2027");
  });
});

describe("formatRelativeTime", () => {
  const now = new Date("2027-01-08T15:00");

  it.each([
    ["2027-01-08T14:59:01", "Just now"],
    ["2027-01-08T14:59", "1 min ago"],
    ["2027-01-08T14:01", "59 min ago"],
    ["2027-01-08T14:00", "1 h ago"],
    ["2027-01-08T00:00", "15 h ago"],
    ["2027-01-07T23:59", "Yesterday"],
    ["2027-01-06T23:59", "6 Jan"],
    ["2026-12-27T12:00", "27 Dec"],
    ["2026-01-08T12:00", "8 Jan 2026"],
  ])("formats %s as %j", (localTime, expected) => {
    expect(formatRelativeTime(getTimestamp(localTime), now)).toBe(expected);
  });

  it("counts minutes across midnight", () => {
    const timestamp = getTimestamp("2027-01-07T23:58");

    expect(formatRelativeTime(timestamp, new Date("2027-01-08T00:03"))).toBe("5 min ago");
  });

  it("shows no negative time after the device clock is set back", () => {
    expect(formatRelativeTime(getTimestamp("2027-01-08T15:30"), now)).toBe("Just now");
  });
});
