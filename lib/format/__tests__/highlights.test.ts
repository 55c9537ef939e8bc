import { splitHighlights, splitParagraphs, splitTable } from "@/lib/format/highlights";

const buildPlain = (text: string) => ({ text, isHighlighted: false });
const buildMatch = (text: string) => ({ text, isHighlighted: true });

describe("splitHighlights", () => {
  it("counts an emoji before a match as one position", () => {
    expect(splitHighlights("🎉 budget agreed", [{ start: 2, end: 8 }])).toEqual([
      buildPlain("🎉 "),
      buildMatch("budget"),
      buildPlain(" agreed"),
    ]);
  });

  it("adds no empty segment around a match that is the whole text", () => {
    expect(splitHighlights("预算", [{ start: 0, end: 2 }])).toEqual([buildMatch("预算")]);
  });

  it("repeats no text when highlights overlap", () => {
    const highlights = [
      { start: 0, end: 4 },
      { start: 2, end: 6 },
    ];

    expect(splitHighlights("budget", highlights)).toEqual([buildMatch("budg"), buildMatch("et")]);
  });

  it("ignores a highlight past the end of the text", () => {
    expect(splitHighlights("budget", [{ start: 9, end: 12 }])).toEqual([buildPlain("budget")]);
  });
});

describe("splitParagraphs", () => {
  it.each(["\n\n", "\r\n\r\n", "\n \n\n"])("starts a paragraph after %j", (separator) => {
    const segments = [buildPlain(`Hello.${separator}The `), buildMatch("budget")];

    expect(splitParagraphs(segments)).toEqual([
      [buildPlain("Hello.")],
      [buildPlain("The "), buildMatch("budget")],
    ]);
  });

  it("keeps a single line break inside its paragraph", () => {
    expect(splitParagraphs([buildPlain("One\nTwo")])).toEqual([[buildPlain("One\nTwo")]]);
  });

  it.each(["A line of a table\n", "A short sentence. ", "请提交预算报告。"])(
    "splits a paragraph of 1,000 times %j into short parts",
    (text) => {
      const paragraphs = splitParagraphs([buildPlain(text.repeat(1_000))]);

      expect(Math.max(...paragraphs.map(([segment]) => segment.text.length))).toBeLessThan(1_600);
    },
  );

  it("keeps the text and the highlight on both sides of a split", () => {
    const longLine = "a".repeat(1_500);

    expect(splitParagraphs([buildPlain(`${longLine}\nThe `), buildMatch("budget")])).toEqual([
      [buildPlain(longLine)],
      [buildPlain("The "), buildMatch("budget")],
    ]);
  });

  it("returns no paragraph for an empty text", () => {
    expect(splitParagraphs([])).toEqual([]);
  });
});

describe("splitTable", () => {
  it("keeps an empty cell, so that later cells stay in their columns", () => {
    expect(splitTable([buildPlain("Travel\t\t"), buildMatch("900")])).toEqual([
      [[buildPlain("Travel")], [], [buildMatch("900")]],
    ]);
  });

  it("omits empty rows", () => {
    expect(splitTable([buildPlain("Travel\n\nPrint\n")])).toHaveLength(2);
  });
});
