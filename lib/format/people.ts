import type { Contact, Role } from "@/lib/types";

export const ROLE_LABELS: Record<Role, string> = { member: "Member", admin: "Administrator" };

function splitWords(name: string): string[] {
  return name.split(/\s+/).filter(Boolean);
}

function getFirstCodePoint(word = ""): string {
  return Array.from(word)[0] ?? "";
}

/**
 * The first letters of the first and last words of `name`. A script without capitals, such as
 * Arabic or Japanese, gets one letter, because two would read as a word.
 */
export function getInitials(name: string): string {
  const [firstWord, ...otherWords] = splitWords(name);
  const firstInitial = getFirstCodePoint(firstWord).toUpperCase();
  if (firstInitial === firstInitial.toLowerCase()) return firstInitial;
  return firstInitial + getFirstCodePoint(otherWords.at(-1)).toUpperCase();
}

function getPartOfDay(hour: number): string {
  if (hour >= 4 && hour < 12) return "morning";
  return hour >= 12 && hour < 18 ? "afternoon" : "evening";
}

export function formatGreeting(displayName: string, now: Date): string {
  return [`Good ${getPartOfDay(now.getHours())}`, ...splitWords(displayName).slice(0, 1)].join(
    ", ",
  );
}

export function formatPeopleCount(count: number): string {
  return count === 1 ? "1 person" : `${count} people`;
}

/** One selected person's name, or the number of people. Null when nobody is selected. */
export function formatContactSelection(contactIds: string[], contacts: Contact[]): string | null {
  if (contactIds.length === 0) return null;
  const onlyContact =
    contactIds.length === 1 ? contacts.find(({ id }) => id === contactIds[0]) : undefined;
  return onlyContact?.name ?? formatPeopleCount(contactIds.length);
}
