import dayjs from "dayjs";

const WEEKDAY_LIMIT_DAYS = 7;

function countDaysSince(time: string, now: Date): number {
  return dayjs(now).startOf("day").diff(dayjs(time).startOf("day"), "day");
}

/** "4 Jan 2027". `date` is a timestamp, or a `YYYY-MM-DD` day in the phone's time zone. */
export function formatDate(date: string): string {
  return dayjs(date).format("D MMM YYYY");
}

/** "4 Jan 2027, 16:20". */
export function formatDateTime(time: string): string {
  return dayjs(time).format("D MMM YYYY, HH:mm");
}

/** "4 Jan", with the year only when it differs from that of `now`. */
export function formatShortDate(date: string, now = new Date()): string {
  return dayjs(date).isSame(now, "year") ? dayjs(date).format("D MMM") : formatDate(date);
}

/** "09:12" today, "Thu" within a week, and otherwise the short date. */
export function formatCompactTime(time: string, now = new Date()): string {
  const dayCount = countDaysSince(time, now);
  if (dayCount === 0) return dayjs(time).format("HH:mm");
  if (dayCount > 0 && dayCount < WEEKDAY_LIMIT_DAYS) return dayjs(time).format("ddd");
  return formatShortDate(time, now);
}

/** "Today, 08:15" today, and otherwise the short date. */
export function formatRecentTime(time: string, now = new Date()): string {
  return countDaysSince(time, now) === 0
    ? dayjs(time).format("[Today], HH:mm")
    : formatShortDate(time, now);
}

/** "Sat 9 Jan". */
export function formatWeekdayAndDate(date: Date): string {
  return dayjs(date).format("ddd D MMM");
}
