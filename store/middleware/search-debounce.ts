import { textChanged, typingPaused } from "@/store/slices/search-slice";
import type { StartListening } from "@/store/types";

export const SEARCH_DEBOUNCE_MS = 300;

export function addSearchDebounceListener(startListening: StartListening): void {
  startListening({
    actionCreator: textChanged,
    effect: async (_, listener) => {
      listener.cancelActiveListeners();
      await listener.delay(SEARCH_DEBOUNCE_MS);
      listener.dispatch(typingPaused());
    },
  });
}
