import { configureStore, createListenerMiddleware, type Store } from "@reduxjs/toolkit";

import type { AccountScope } from "@/lib/account-scope";
import type { Services } from "@/lib/services";
import { createSessionRecord } from "@/lib/storage/session-record";
import { addPersistenceListeners } from "@/store/middleware/persistence";
import { addSearchDebounceListener } from "@/store/middleware/search-debounce";
import { addSyncListeners } from "@/store/middleware/sync";
import { rootReducer } from "@/store/root-reducer";
import type { AppDispatch, RootState, StoreDependencies } from "@/store/types";

type AppStore = Store<RootState> & {
  dispatch: AppDispatch;
  /** The scope changes together with the session's state, so `subscribe` reports its changes too. */
  getAccountScope: () => AccountScope | null;
  /** Stops requests and retries. Android can unmount the app and keep its JavaScript running. */
  close: () => void;
};

export function createStore(services: Services): AppStore {
  const dependencies: StoreDependencies = {
    services,
    sessionRecord: createSessionRecord(services.tokenStorage),
    scope: null,
  };

  const { middleware, startListening, clearListeners } = createListenerMiddleware<
    RootState,
    AppDispatch,
    StoreDependencies
  >({ extra: dependencies });
  addPersistenceListeners(startListening);
  addSearchDebounceListener(startListening);
  addSyncListeners(startListening);

  const store = configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // These development checks would walk the result cache, up to 1 MB, on every keystroke.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(middleware),
  });

  return {
    ...store,
    getAccountScope: () => dependencies.scope,
    close: () => {
      clearListeners();
      dependencies.scope?.close();
    },
  };
}
