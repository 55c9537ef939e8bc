type OptionalText = string | null | undefined | false;

/** Joins the parts that are present for display: "Files · Last 7 days". */
export function joinDetails(...parts: OptionalText[]): string {
  return parts.filter(Boolean).join(" · ");
}

/** Joins the parts that are present for a screen reader: "Budget files, 3 new". */
export function joinLabels(...parts: OptionalText[]): string {
  return parts.filter(Boolean).join(", ");
}
