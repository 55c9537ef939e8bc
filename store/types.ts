import type {
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from "@reduxjs/toolkit";

import type { AccountScope } from "@/lib/account-scope";
import type { Services } from "@/lib/services";
import type { StoredRecord } from "@/lib/storage/record";
import type { StoredSession } from "@/lib/storage/session-record";
import type { rootReducer } from "@/store/root-reducer";

/** The extra argument of thunks and listeners: what is not serialisable, and so is not state. */
export type StoreDependencies = {
  services: Services;
  sessionRecord: StoredRecord<StoredSession>;
  /** Not null exactly while `state.session.profile` is not null. Only the session thunks set it. */
  scope: AccountScope | null;
};

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, StoreDependencies, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  StoreDependencies,
  UnknownAction
>;
export type StartListening = TypedStartListening<RootState, AppDispatch, StoreDependencies>;
