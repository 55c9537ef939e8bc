// Fast Refresh reruns the effect below, which closes the store, so it must create a new one too.
// @refresh reset
import { focusManager, onlineManager, QueryClientProvider } from "@tanstack/react-query";
import {
  useEffect,
  useState,
  useSyncExternalStore,
  type ReactElement,
  type ReactNode,
} from "react";
import { AppState } from "react-native";
import { Provider as StoreProvider } from "react-redux";

import { AccountScopeContext } from "@/contexts/account-scope-context";
import { ServicesContext } from "@/contexts/services-context";
import { createQueryClient } from "@/lib/api/queries";
import type { Services } from "@/lib/services";
import { createStore } from "@/store/create-store";
import { syncRequested } from "@/store/middleware/sync";
import { restoreSession } from "@/store/thunks/session";

type DataProvidersProps = {
  services: Services;
  /** Remounted at each sign-in and sign-out, so that no component state crosses accounts. */
  children: ReactNode;
};

export function DataProviders({ services, children }: DataProvidersProps): ReactElement {
  const [store] = useState(() => createStore(services));
  const [signedOutQueryClient] = useState(createQueryClient);
  const scope = useSyncExternalStore(store.subscribe, store.getAccountScope);

  useEffect(() => {
    onlineManager.setEventListener(services.subscribeToConnectivity);
    const unsubscribeFromConnectivity = onlineManager.subscribe((isOnline) => {
      if (isOnline) store.dispatch(syncRequested());
    });
    const appStateSubscription = AppState.addEventListener("change", (state) => {
      focusManager.setFocused(state === "active");
      if (state === "active") store.dispatch(syncRequested());
    });
    void store.dispatch(restoreSession());

    return () => {
      unsubscribeFromConnectivity();
      appStateSubscription.remove();
      store.close();
    };
  }, [services, store]);

  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <AccountScopeContext key={scope ? "signedIn" : "signedOut"} value={scope}>
          <QueryClientProvider client={scope?.queryClient ?? signedOutQueryClient}>
            {children}
          </QueryClientProvider>
        </AccountScopeContext>
      </StoreProvider>
    </ServicesContext>
  );
}
