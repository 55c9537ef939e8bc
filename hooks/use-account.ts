import type { Organisation, Role, User } from "@/lib/types";
import { useStoreSelector } from "@/store/hooks";

type Account = {
  user: User;
  organisation: Organisation | null;
  role: Role | null;
  serverUrl: string;
};

export function useAccount(): Account {
  const { profile, serverUrl } = useStoreSelector((state) => state.session);
  if (profile === null || serverUrl === null)
    throw new Error("useAccount requires a signed-in user.");
  return {
    user: profile.user,
    organisation: profile.organisation,
    role: profile.membership?.role ?? null,
    serverUrl,
  };
}
