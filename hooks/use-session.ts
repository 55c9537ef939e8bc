import { useStoreSelector } from "@/store/hooks";
import { selectSessionStatus, type SessionStatus } from "@/store/selectors";

export function useSession(): { status: SessionStatus } {
  return { status: useStoreSelector(selectSessionStatus) };
}
