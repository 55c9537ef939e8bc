import { useSettings } from "@/hooks/use-settings";
import type { HighlightColour } from "@/lib/types";

/** The colour for matched terms, or null while highlighting is off. */
export function useHighlightColour(): HighlightColour | null {
  const { settings } = useSettings();
  return settings.highlight ? settings.highlightColour : null;
}
