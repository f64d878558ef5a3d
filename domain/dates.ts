import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { format } from "date-fns/format";

export function formatFullDate(timestamp: string): string {
  return format(timestamp, "d MMMM yyyy");
}

/** Returns "Just now", "2 min ago", "3 h ago", "Yesterday", "27 Dec" or "27 Dec 2025". */
export function formatRelativeTime(timestamp: string, now: Date): string {
  const minuteCount = differenceInMinutes(now, timestamp);
  const dayCount = differenceInCalendarDays(now, timestamp);
  if (minuteCount < 1) {
    return "Just now";
  }
  if (minuteCount < 60) {
    return `${minuteCount} min ago`;
  }
  if (dayCount === 0) {
    return `${Math.floor(minuteCount / 60)} h ago`;
  }
  if (dayCount === 1) {
    return "Yesterday";
  }
  return format(timestamp, dayCount < 365 ? "d MMM" : "d MMM yyyy");
}
