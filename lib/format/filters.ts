import { formatShortDate } from "@/lib/format/dates";
import { ITEM_TYPE_LABELS } from "@/lib/format/labels";
import { joinDetails } from "@/lib/format/lists";
import { formatContactSelection } from "@/lib/format/people";
import type { Contact, SearchFilters, SuiteApp } from "@/lib/types";

function formatDateRange({ dateRange, from, to }: SearchFilters): string | null {
  if (dateRange === "any") return null;
  if (dateRange === "d7") return "Last 7 days";
  if (dateRange === "d30") return "Last 30 days";
  if (from && to)
    return from === to
      ? formatShortDate(from)
      : `${formatShortDate(from)} – ${formatShortDate(to)}`;
  if (from) return `Since ${formatShortDate(from)}`;
  return to ? `Until ${formatShortDate(to)}` : null;
}

/** "Files · Daniel Reyes · Last 7 days", or an empty string for a search with no filter. */
export function formatFilterSummary(
  { filters, contacts }: { filters: SearchFilters; contacts: Contact[] },
  apps: SuiteApp[],
): string {
  const appNames = apps.filter((app) => filters.appIds.includes(app.id)).map((app) => app.name);

  return joinDetails(
    appNames.join(", "),
    formatContactSelection(filters.contactIds, contacts),
    formatDateRange(filters),
    filters.itemType && ITEM_TYPE_LABELS[filters.itemType],
    filters.ownedByMe && "Mine",
  );
}
