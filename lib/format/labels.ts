import type { Appearance, FeedbackCategory, ItemType } from "@/lib/types";

export const ALL_APPS_LABEL = "All apps";

export const SEARCH_FIELD_LABEL = "Search all your apps";

export const APPEARANCE_LABELS: Record<Appearance, string> = {
  system: "System",
  light: "Light",
  dark: "Dark",
};

export const FEEDBACK_CATEGORY_LABELS: Record<FeedbackCategory, string> = {
  bug: "Bug",
  idea: "Idea",
  other: "Other",
};

export const ITEM_TYPE_LABELS: Record<ItemType, string> = {
  message: "Message",
  file: "File",
  post: "Post",
  document: "Document",
  spreadsheet: "Spreadsheet",
  presentation: "Presentation",
  image: "Image",
  event: "Event",
  recording: "Recording",
  course: "Course",
  mailbox: "Mailbox",
  policy: "Policy",
};

/** A server's address without the `https://` that every production server has. */
export function formatServerUrl(serverUrl: string): string {
  return serverUrl.replace(/^https:\/\//, "");
}
