import { useIsOnline } from "@/hooks/use-is-online";
import { useSearchActions } from "@/hooks/use-search-actions";
import { useStoreDispatch, useStoreSelector } from "@/store/hooks";
import { selectQueryLengthError } from "@/store/selectors";
import { searchSubmitted, textChanged } from "@/store/slices/search-slice";

type SearchInput = {
  text: string;
  setText: (text: string) => void;
  canSubmit: boolean;
  /** Searches without the debounce delay, and records the search in the history. */
  submit: () => void;
};

/** The only search hook that changes on each keystroke. Call it in the field's own component. */
export function useSearchInput(): SearchInput {
  const dispatch = useStoreDispatch();
  const text = useStoreSelector((state) => state.search.text);
  const lengthError = useStoreSelector(selectQueryLengthError);
  const isOnline = useIsOnline();
  const { recordSearch } = useSearchActions();
  const canSubmit = isOnline && lengthError === null;

  return {
    text,
    setText: (newText) => {
      dispatch(textChanged(newText));
    },
    canSubmit,
    submit: () => {
      if (!canSubmit) return;
      dispatch(searchSubmitted());
      recordSearch();
    },
  };
}
