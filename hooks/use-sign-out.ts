import { useStoreDispatch, useStoreSelector } from "@/store/hooks";
import { selectUnsentFeedbackCount } from "@/store/selectors";
import { signOut } from "@/store/thunks/session";

type SignOut = {
  /** Signing out discards these messages, so ask first when there are any. */
  unsentFeedbackCount: number;
  signOut: () => void;
};

export function useSignOut(): SignOut {
  const dispatch = useStoreDispatch();
  const unsentFeedbackCount = useStoreSelector(selectUnsentFeedbackCount);
  return { unsentFeedbackCount, signOut: () => dispatch(signOut("requested")) };
}
