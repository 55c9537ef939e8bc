import { useServices } from "@/contexts/services-context";
import type { SearchItem } from "@/lib/types";

export function useShare(item: SearchItem): { canShare: boolean; share: () => Promise<void> } {
  const { shareLink } = useServices();
  const url = item.webUrl ?? item.deepLink;

  return {
    canShare: url !== null,
    share: async () => {
      if (url !== null) await shareLink({ title: item.title, url });
    },
  };
}
