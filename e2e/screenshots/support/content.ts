import { EMPTY_FILTERS } from "@/lib/search/filters";
import type {
  Contact,
  ItemPreview,
  SavedSearch,
  SearchFilters,
  SearchItem,
  SearchResponse,
} from "@/lib/types";

export const QUERY = "budget";
export const LONG_NAME = "Maximiliana Featherstonehaugh-Cholmondeley de la Torre Reyes";
export const LONG_SEARCH_NAME = "Contracts and framework agreements up for renewal in Q3 2027";

const HOUR_MS = 3_600_000;

const DANIEL: Contact = {
  id: "daniel",
  name: "Daniel Reyes",
  email: "daniel@harbourline.example",
  avatarUrl: null,
};

function findHighlights(text: string) {
  const index = text.indexOf(QUERY);
  const start = Array.from(text.slice(0, index)).length;
  return index < 0 ? [] : [{ start, end: start + QUERY.length }];
}

export function buildItem(index: number, fields: Partial<SearchItem> = {}): SearchItem {
  const title = fields.title ?? `Weekly budget report ${index + 1}`;
  const snippet = fields.snippet ?? "Spending stayed within budget in every department this week.";
  return {
    id: `item-${index}`,
    orgId: "harbourline",
    appId: "mail",
    type: "message",
    title,
    titleHighlights: findHighlights(title),
    snippet,
    snippetHighlights: findHighlights(snippet),
    ownerId: DANIEL.id,
    ownerName: DANIEL.name,
    participantIds: [],
    modifiedAt: new Date(Date.now() - index * 50 * HOUR_MS).toISOString(),
    deepLink: null,
    webUrl: null,
    previewable: true,
    fileSize: null,
    mimeType: null,
    thumbnailKey: null,
    commentCount: null,
    ...fields,
  };
}

export function buildSearchResponse(items: SearchItem[]): SearchResponse {
  return {
    groups: [{ appId: "mail", matchCount: Math.min(items.length, 100), hasMore: false, items }],
    contacts: [...new Set(items.map((item) => item.ownerName))].map((name, index) => ({
      id: `contact-${index}`,
      name,
      email:
        index === 1
          ? null
          : `accounts-payable-and-receivable-${index}@subsidiary.harbourline.example`,
      avatarUrl: null,
    })),
    correctedQuery: null,
  };
}

export function buildPreview(item: SearchItem, body: string, isTruncated = false): ItemPreview {
  return { item, body, bodyHighlights: findHighlights(body), isTruncated };
}

export const LONG_ITEM = buildItem(0, {
  title:
    "Re: Fwd: Revised budget for the Leeds fit-out, with the landlord's contribution and next steps",
  snippet: "https://files.harbourline.example/finance/2027/budget/consolidated-forecast-final-v12",
  ownerName: LONG_NAME,
  commentCount: 1204,
});

export const JAPANESE_ITEM = buildItem(1, {
  title: "来年度の budget と各部門の支出計画についてのお知らせ",
  snippet:
    "金曜日までに各部門の budget を提出してください。请在周五前提交预算报告。금요일까지 예산 보고서를 제출해 주세요.",
  ownerName: "田中 愛子",
});

export const ARABIC_ITEM = buildItem(2, {
  title: "مراجعة budget للربع الأول",
  snippet:
    "يرجى إرسال تقرير budget قبل يوم الجمعة حتى نتمكن من مراجعته مع مجلس الإدارة في الاجتماع القادم.",
  ownerName: "نور حداد",
});

export const UNUSUAL_ITEMS = [
  LONG_ITEM,
  JAPANESE_ITEM,
  ARABIC_ITEM,
  buildItem(300, { title: "🎉 budget agreed", snippet: "" }),
  buildItem(301, { title: "budget_approvals@harbourline.example" }),
];

function buildSavedSearch(
  name: string,
  query: string,
  filters: Partial<SearchFilters> = {},
): SavedSearch {
  return {
    id: name,
    userId: "maya",
    name,
    query,
    filters: { ...EMPTY_FILTERS, ...filters },
    contacts: filters.contactIds ? [DANIEL] : [],
    createdAt: new Date().toISOString(),
    lastRunAt: null,
  };
}

export const SAVED_SEARCHES = [
  buildSavedSearch("Budget files", QUERY, { appIds: ["files"], dateRange: "d7" }),
  buildSavedSearch("From Daniel", "approval", { appIds: ["mail"], contactIds: [DANIEL.id] }),
  buildSavedSearch("Contracts up for renewal", "renewal", { appIds: ["docs"], ownedByMe: true }),
  buildSavedSearch("Onboarding", "new starter"),
  buildSavedSearch("Board decks", "board", { appIds: ["slides"], dateRange: "d30" }),
];

export const FIFTY_SAVED_SEARCHES = [
  buildSavedSearch(LONG_SEARCH_NAME, "framework agreement renewal", {
    appIds: ["docs"],
    contactIds: [DANIEL.id],
    ownedByMe: true,
  }),
  buildSavedSearch("来年度の予算と各部門の支出計画", "予算", { appIds: ["sheets"] }),
  buildSavedSearch("تقارير الميزانية", "ميزانية", { appIds: ["chat"] }),
  ...Array.from({ length: 47 }, (_, index) =>
    buildSavedSearch(`Invoices (${index + 2})`, "invoice", {
      dateRange: "custom",
      from: "2027-01-04",
      to: "2027-01-08",
    }),
  ),
];

export const NEW_MATCH_COUNTS = [
  { savedSearchId: "Budget files", newMatchCount: 3 },
  { savedSearchId: "Board decks", newMatchCount: 1 },
  { savedSearchId: LONG_SEARCH_NAME, newMatchCount: 100 },
];
