export type LengthError = "required" | "tooShort" | "tooLong";

/** `String.length` counts UTF-16 units, while the server's limits count code points. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function truncateCodePoints(text: string, maxLength: number): string {
  return Array.from(text).slice(0, maxLength).join("");
}

export function validateLength(
  text: string,
  range: { min: number; max: number },
): LengthError | null {
  const length = countCodePoints(text);
  if (length === 0) return "required";
  if (length < range.min) return "tooShort";
  return length > range.max ? "tooLong" : null;
}
