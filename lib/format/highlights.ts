import type { Highlight } from "@/lib/types";

/** iOS draws nothing for a `Text` that is several thousand points tall. */
const MAX_PARAGRAPH_LENGTH = 1_500;
const LINE_OR_SENTENCE_BOUNDARY = /(?<=\n|[.!?] |。)/;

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

/** Starts a new part at the first line or sentence after `MAX_PARAGRAPH_LENGTH` characters. */
function splitLongParagraph(paragraph: TextSegment[]): TextSegment[][] {
  const parts: TextSegment[][] = [[]];
  let partLength = 0;
  for (const { text, isHighlighted } of paragraph) {
    let pendingText = "";
    for (const sentence of text.split(LINE_OR_SENTENCE_BOUNDARY)) {
      if (pendingText !== "" && partLength >= MAX_PARAGRAPH_LENGTH) {
        parts.at(-1)?.push({ text: pendingText.trimEnd(), isHighlighted });
        parts.push([]);
        pendingText = "";
        partLength = 0;
      }
      pendingText += sentence;
      partLength += sentence.length;
    }
    parts.at(-1)?.push({ text: pendingText, isHighlighted });
  }
  return parts;
}

/** Groups `segments` into paragraphs, which blank lines separate, and splits very long ones. */
export function splitParagraphs(segments: TextSegment[]): TextSegment[][] {
  return splitSegments(segments, /\r?\n\s*\n/)
    .filter((paragraph) => paragraph.length > 0)
    .flatMap(splitLongParagraph);
}

/** Groups `segments` into rows at line breaks, and each row into cells at tabs. */
export function splitTable(segments: TextSegment[]): TextSegment[][][] {
  return splitSegments(segments, /\r?\n/)
    .filter((row) => row.length > 0)
    .map((row) => splitSegments(row, /\t/));
}
