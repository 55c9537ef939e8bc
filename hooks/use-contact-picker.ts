import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useState } from "react";

import { useAccountScope } from "@/contexts/account-scope-context";
import { useDebouncedValue } from "@/hooks/use-debounced-value";
import { getLoadStatus } from "@/lib/api/queries";
import { excludeContacts, filterContacts } from "@/lib/search/contacts";
import type { Contact, LoadStatus } from "@/lib/types";
import { useStoreDispatch, useStoreSelector } from "@/store/hooks";
import { SEARCH_DEBOUNCE_MS } from "@/store/middleware/search-debounce";
import { contactsChanged } from "@/store/slices/search-slice";

type ContactPicker = {
  text: string;
  setText: (text: string) => void;
  /** The people in the applied filter and in the current results. */
  resultContacts: Contact[];
  /** The organisation's other members. */
  directoryContacts: Contact[];
  directoryStatus: LoadStatus;
  retry: () => void;
  selectedContacts: Contact[];
  toggle: (contact: Contact) => void;
  clear: () => void;
  apply: () => void;
};

/** Edits a copy of the selection that was applied when the calling component mounted. */
export function useContactPicker(): ContactPicker {
  const { api } = useAccountScope();
  const dispatch = useStoreDispatch();
  const appliedContacts = useStoreSelector((state) => state.search.contacts);
  const foundContacts = useStoreSelector((state) => state.search.latestResults?.response.contacts);
  const [selectedContacts, setSelectedContacts] = useState(appliedContacts);
  const [text, setText] = useState("");
  const query = useDebouncedValue(text.trim(), SEARCH_DEBOUNCE_MS);
  const directory = useQuery({
    queryKey: ["contacts", query],
    queryFn: ({ signal }) => api.listContacts(query, signal),
    placeholderData: keepPreviousData,
  });

  const resultContacts = filterContacts(
    [...appliedContacts, ...excludeContacts(foundContacts ?? [], appliedContacts)],
    text,
  );
  const members = directory.data ?? [];
  // Until the server answers for the typed text, its previous answer is narrowed on the phone.
  const isCurrent = query === text.trim() && !directory.isPlaceholderData;
  const matchingMembers = isCurrent ? members : filterContacts(members, text);
  const hasAnswer = isCurrent || matchingMembers.length > 0;

  return {
    text,
    setText,
    resultContacts,
    directoryContacts: excludeContacts(matchingMembers, resultContacts),
    directoryStatus: getLoadStatus({
      data: hasAnswer ? directory.data : undefined,
      isError: directory.isError,
      fetchStatus: directory.fetchStatus,
    }),
    retry: () => void directory.refetch(),
    selectedContacts,
    toggle: (contact) =>
      setSelectedContacts((current) =>
        current.some(({ id }) => id === contact.id)
          ? excludeContacts(current, [contact])
          : [...current, contact],
      ),
    clear: () => setSelectedContacts([]),
    apply: () => {
      dispatch(contactsChanged(selectedContacts));
    },
  };
}
