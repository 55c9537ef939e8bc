import { formatFileSize, formatFileType } from "@/lib/format/files";

it.each([
  [0, "0 bytes"],
  [1, "1 byte"],
  [1000, "1 KB"],
  [48_200, "48 KB"],
  [999_999, "1 MB"],
  [1_400_000, "1.4 MB"],
  [2_500_000_000, "2.5 GB"],
])("formats %d bytes as %s", (byteCount, expected) => {
  expect(formatFileSize(byteCount)).toBe(expected);
});

it("names a file after its MIME type", () => {
  expect(formatFileType({ mimeType: "application/pdf", type: "file" })).toBe("PDF document");
});

it("names a file with an unknown MIME type after its item type", () => {
  expect(formatFileType({ mimeType: "image/x-unknown", type: "image" })).toBe("Image");
});
