import { ITEM_TYPE_LABELS } from "@/lib/format/labels";
import type { SearchItem } from "@/lib/types";

const BYTES_PER_UNIT = 1000;
const SIZE_UNITS = ["KB", "MB", "GB", "TB"];

const MIME_TYPE_LABELS: Record<string, string> = {
  "application/msword": "Word document",
  "application/pdf": "PDF document",
  "application/vnd.ms-excel": "Excel spreadsheet",
  "application/vnd.ms-powerpoint": "PowerPoint presentation",
  "application/vnd.oasis.opendocument.presentation": "OpenDocument presentation",
  "application/vnd.oasis.opendocument.spreadsheet": "OpenDocument spreadsheet",
  "application/vnd.oasis.opendocument.text": "OpenDocument text",
  "application/vnd.openxmlformats-officedocument.presentationml.presentation":
    "PowerPoint presentation",
  "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet": "Excel spreadsheet",
  "application/vnd.openxmlformats-officedocument.wordprocessingml.document": "Word document",
  "application/zip": "ZIP archive",
  "image/gif": "GIF image",
  "image/jpeg": "JPEG image",
  "image/png": "PNG image",
  "image/webp": "WebP image",
  "text/csv": "CSV table",
  "text/html": "Web page",
  "text/markdown": "Markdown text",
  "text/plain": "Plain text",
};

export function formatFileType({ mimeType, type }: Pick<SearchItem, "mimeType" | "type">): string {
  return MIME_TYPE_LABELS[mimeType ?? ""] ?? ITEM_TYPE_LABELS[type];
}

/** "1.4 MB", in decimal units as phones show them, with one decimal place below 10. */
export function formatFileSize(byteCount: number): string {
  if (byteCount < BYTES_PER_UNIT) return byteCount === 1 ? "1 byte" : `${byteCount} bytes`;

  let size = byteCount / BYTES_PER_UNIT;
  let unitIndex = 0;
  while (Math.round(size) >= BYTES_PER_UNIT && unitIndex < SIZE_UNITS.length - 1) {
    size /= BYTES_PER_UNIT;
    unitIndex += 1;
  }
  return `${Number(size.toFixed(size < 10 ? 1 : 0))} ${SIZE_UNITS[unitIndex]}`;
}
