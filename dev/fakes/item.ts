import dayjs from "dayjs";

import { APPS } from "@/dev/fakes/catalogue";
import { ORGANISATION, PEOPLE } from "@/dev/fakes/people";
import type { AppId, ItemType, SearchItem } from "@/lib/types";

const PREVIEWABLE_TYPES: ItemType[] = [
  "post",
  "file",
  "image",
  "document",
  "spreadsheet",
  "presentation",
];

export type FakeItem = Omit<SearchItem, "snippet" | "snippetHighlights" | "titleHighlights"> & {
  body: string;
};

export type ItemSeed = Partial<FakeItem> & {
  appId: AppId;
  title: string;
  owner?: keyof typeof PEOPLE;
  ageInHours?: number;
};

export function createItem(
  id: string,
  { owner = "daniel", ageInHours = 1, ...fields }: ItemSeed,
): FakeItem {
  const app = APPS[fields.appId];
  const type = fields.type ?? app.itemTypes[0] ?? "file";
  return {
    id,
    type,
    orgId: ORGANISATION.id,
    body: "",
    ownerId: PEOPLE[owner].id,
    ownerName: PEOPLE[owner].name,
    participantIds: [],
    modifiedAt: dayjs()
      .subtract(ageInHours * 60, "minute")
      .toISOString(),
    deepLink: app.launchUrl && `${app.launchUrl}items/${id}`,
    webUrl: `${app.webUrl}/items/${id}`,
    previewable: PREVIEWABLE_TYPES.includes(type),
    fileSize: null,
    mimeType: null,
    thumbnailKey: null,
    commentCount: null,
    ...fields,
  };
}
