import { useState } from "react";

import { FEEDBACK_LENGTH } from "@/constants/limits";
import { countCodePoints, validateLength, type LengthError } from "@/lib/text";
import type { FeedbackDraft, FeedbackEntry, FeedbackStatus } from "@/lib/types";
import { useStoreDispatch, useStoreSelector } from "@/store/hooks";
import { selectUnsentFeedbackCount } from "@/store/selectors";
import {
  feedbackDraftChanged,
  feedbackRemoved,
  feedbackReopened,
} from "@/store/slices/outbox-slice";
import { submitFeedback } from "@/store/thunks/outbox";

type FeedbackForm = {
  draft: FeedbackDraft;
  updateDraft: (changes: Partial<FeedbackDraft>) => void;
  characterCount: number;
  messageError: LengthError | null;
  /** Newest first. */
  entries: FeedbackEntry[];
  /** Unsent text would be lost if the app closed now. */
  isStorageFull: boolean;
  /** Resolves to the status after the first attempt, or to null when there is nothing to confirm. */
  submit: () => Promise<FeedbackStatus | null>;
  /** Moves a failed message back into the form. */
  edit: (entry: FeedbackEntry) => void;
  remove: (entry: FeedbackEntry) => void;
};

export function useFeedback(): FeedbackForm {
  const dispatch = useStoreDispatch();
  const {
    feedbackDraft: draft,
    feedbackEntries: entries,
    isStorageFull,
  } = useStoreSelector((state) => state.outbox);
  const unsentFeedbackCount = useStoreSelector(selectUnsentFeedbackCount);
  const [wasSubmitRejected, setWasSubmitRejected] = useState(false);

  const message = draft.message.trim();
  const lengthError = validateLength(message, FEEDBACK_LENGTH);

  return {
    draft,
    updateDraft: (changes) => {
      dispatch(feedbackDraftChanged(changes));
    },
    characterCount: countCodePoints(message),
    messageError: wasSubmitRejected || lengthError === "tooLong" ? lengthError : null,
    entries,
    isStorageFull: isStorageFull && unsentFeedbackCount > 0,
    submit: async () => {
      setWasSubmitRejected(lengthError !== null);
      return lengthError === null ? dispatch(submitFeedback()) : null;
    },
    edit: (entry) => {
      dispatch(feedbackReopened(entry));
    },
    remove: (entry) => {
      dispatch(feedbackRemoved(entry));
    },
  };
}
