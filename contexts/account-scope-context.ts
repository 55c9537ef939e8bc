import { createContext, use } from "react";

import type { AccountScope } from "@/lib/account-scope";

export const AccountScopeContext = createContext<AccountScope | null>(null);

export function useAccountScope(): AccountScope {
  const scope = use(AccountScopeContext);
  if (scope === null) throw new Error("useAccountScope requires a signed-in user.");
  return scope;
}
