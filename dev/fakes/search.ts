import dayjs from "dayjs";

import type { FakeItem } from "@/dev/fakes/item";
import { PEOPLE } from "@/dev/fakes/people";
import { countCodePoints } from "@/lib/text";
import type { AppId, Highlight, ItemPreview, SearchItem, SearchResponse } from "@/lib/types";

const SNIPPET_LENGTH = 160;
const CAPPED_MATCH_COUNT = 100;
const CORRECTIONS = new Map([["bugdet", "budget"]]);

/** Matches by substring and orders by time. It does not imitate the server's ranking. */
export function searchItems(
  items: FakeItem[],
  appOrder: AppId[],
  parameters: URLSearchParams,
): SearchResponse {
  const typedQuery = parameters.get("q") ?? "";
  const correctedQuery = CORRECTIONS.get(typedQuery) ?? null;
  const terms = splitTerms(correctedQuery ?? typedQuery);
  const start = Number(parameters.get("offset"));
  const end = start + Number(parameters.get("limit"));

  const matches = items
    .filter(
      (item) =>
        containsTerms(`${item.title} ${item.body} ${item.ownerName}`, terms) &&
        passesFilters(item, parameters),
    )
    .sort((a, b) => b.modifiedAt.localeCompare(a.modifiedAt));
  const groups = appOrder
    .map((appId) => {
      const appMatches = matches.filter((item) => item.appId === appId);
      return {
        appId,
        matchCount: Math.min(appMatches.length, CAPPED_MATCH_COUNT),
        hasMore: appMatches.length > end,
        items: appMatches.slice(start, end).map((item) => toSearchItem(item, terms)),
      };
    })
    .filter((group) => group.items.length > 0);
  const contactIds = groups
    .flatMap((group) => group.items)
    .flatMap((item) => [item.ownerId, ...item.participantIds]);

  return {
    groups,
    correctedQuery,
    contacts: Object.values(PEOPLE).filter(({ id }) => contactIds.includes(id)),
  };
}

export function buildPreview(item: FakeItem, query: string): ItemPreview {
  const terms = splitTerms(query);
  return {
    item: toSearchItem(item, terms),
    body: item.body,
    bodyHighlights: findHighlights(item.body, terms),
    isTruncated: false,
  };
}

export function splitTerms(query: string): string[] {
  return query.toLowerCase().split(/\s+/).filter(Boolean);
}

export function containsTerms(text: string, terms: string[]): boolean {
  return terms.every((term) => text.toLowerCase().includes(term));
}

function passesFilters(item: FakeItem, parameters: URLSearchParams): boolean {
  const appIds = parameters.getAll("apps");
  const contactIds = parameters.getAll("contacts");
  const type = parameters.get("type");
  return (
    (appIds.length === 0 || appIds.includes(item.appId)) &&
    (contactIds.length === 0 ||
      [item.ownerId, ...item.participantIds].some((id) => contactIds.includes(id))) &&
    (type === null || type === item.type) &&
    isInDateRange(item.modifiedAt, parameters)
  );
}

function isInDateRange(time: string, parameters: URLSearchParams): boolean {
  const range = parameters.get("range");
  if (range === "d7" || range === "d30")
    return dayjs().diff(time, "day") < (range === "d7" ? 7 : 30);
  const date = dayjs(time).format("YYYY-MM-DD");
  return (parameters.get("from") ?? date) <= date && date <= (parameters.get("to") ?? date);
}

function toSearchItem({ body, ...item }: FakeItem, terms: string[]): SearchItem {
  const snippet = body.replace(/\s+/g, " ").slice(0, SNIPPET_LENGTH);
  return {
    ...item,
    snippet,
    titleHighlights: findHighlights(item.title, terms),
    snippetHighlights: findHighlights(snippet, terms),
  };
}

function findHighlights(text: string, terms: string[]): Highlight[] {
  return Array.from(text.matchAll(/[^\s.,:;?!@]+/g))
    .filter(([word]) => terms.some((term) => word.toLowerCase().includes(term)))
    .map((match) => {
      const start = countCodePoints(text.slice(0, match.index));
      return { start, end: start + countCodePoints(match[0]) };
    });
}
