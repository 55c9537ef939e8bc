import { ORGANISATION } from "@/dev/fakes/people";
import type { AppId, ItemType, SuiteApp } from "@/lib/types";

function createSuiteApp(
  id: AppId,
  name: string,
  category: SuiteApp["category"],
  scheme: string | null,
  itemTypes: ItemType[],
): SuiteApp {
  return {
    id,
    name,
    category,
    itemTypes,
    iconKey: id,
    deepLinkScheme: scheme,
    launchUrl: scheme && `${scheme}://`,
    storeUrl: scheme && `https://store.example/${scheme}`,
    webUrl: `https://${id.toLowerCase()}.${ORGANISATION.domain}`,
    adminOnly: category === "admin",
  };
}

export const APPS: Record<AppId, SuiteApp> = {
  mail: createSuiteApp("mail", "Mail", "communication", "ms-outlook", ["message", "file"]),
  chat: createSuiteApp("chat", "Team Chat", "communication", "mattermost", ["message", "file"]),
  intranet: createSuiteApp("intranet", "Intranet", "communication", "wordpress", ["post"]),
  docs: createSuiteApp("docs", "Documents", "content", "oodocuments", ["document"]),
  sheets: createSuiteApp("sheets", "Spreadsheets", "content", "oodocuments", ["spreadsheet"]),
  slides: createSuiteApp("slides", "Presentations", "content", "oodocuments", ["presentation"]),
  files: createSuiteApp("files", "Files", "collaboration", "nextcloud", ["file", "image"]),
  meetings: createSuiteApp("meetings", "Meetings", "collaboration", "org.jitsi.meet", [
    "event",
    "recording",
  ]),
  training: createSuiteApp("training", "Training", "collaboration", "moodlemobile", [
    "event",
    "course",
  ]),
  mailAdmin: createSuiteApp("mailAdmin", "Mail Admin", "admin", null, ["mailbox", "policy"]),
};
