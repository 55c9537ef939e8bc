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

/** Groups `segments` into paragraphs, which blank lines separate. */
export function splitParagraphs(segments: TextSegment[]): TextSegment[][] {
  const paragraphs: TextSegment[][] = [[]];
  for (const { text, isHighlighted } of segments) {
    text.split(/\r?\n\s*\n/).forEach((part, index) => {
      if (index > 0) paragraphs.push([]);
      if (part !== "") paragraphs.at(-1)?.push({ text: part, isHighlighted });
    });
  }
  return paragraphs.filter((paragraph) => paragraph.length > 0);
}
