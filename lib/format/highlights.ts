import type { Highlight } from "@/lib/types";

export type TextSegment = { text: string; isHighlighted: boolean };

/** Splits `text` at `highlights`, which are in ascending order and count code points. */
export function splitHighlights(text: string, highlights: Highlight[]): TextSegment[] {
  const codePoints = Array.from(text);
  const segments: TextSegment[] = [];
  let offset = 0;

  function appendSegment(end: number, isHighlighted: boolean): void {
    const segmentText = codePoints.slice(offset, end).join("");
    if (segmentText === "") return;
    segments.push({ text: segmentText, isHighlighted });
    offset = end;
  }

  for (const { start, end } of highlights) {
    appendSegment(start, false);
    appendSegment(end, true);
  }
  appendSegment(codePoints.length, false);
  return segments;
}

function splitSegments(segments: TextSegment[], separator: RegExp): TextSegment[][] {
  const groups: TextSegment[][] = [[]];
  for (const { text, isHighlighted } of segments) {
    text.split(separator).forEach((part, index) => {
      if (index > 0) groups.push([]);
      if (part !== "") groups.at(-1)?.push({ text: part, isHighlighted });
    });
  }
  return groups;
}

/** Groups `segments` into paragraphs, which blank lines separate. */
export function splitParagraphs(segments: TextSegment[]): TextSegment[][] {
  return splitSegments(segments, /\r?\n\s*\n/).filter((paragraph) => paragraph.length > 0);
}

/** Groups `segments` into rows at line breaks, and each row into cells at tabs. */
export function splitTable(segments: TextSegment[]): TextSegment[][][] {
  return splitSegments(segments, /\r?\n/)
    .filter((row) => row.length > 0)
    .map((row) => splitSegments(row, /\t/));
}
