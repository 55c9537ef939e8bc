import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { ResultCache } from "@/lib/search/result-cache";
import type { Outbox } from "@/lib/storage/account-records";
import type { Profile, RecentSearch, SearchDefinition } from "@/lib/types";

export type SignOutReason = "requested" | "expired" | "suspended";

type SessionState = {
  /** True until the stored session has been read. */
  isRestoring: boolean;
  serverUrl: string | null;
  profile: Profile | null;
  signOutReason: SignOutReason | null;
  /** Prefills Sign-in after an expiry, and is empty otherwise. */
  expiredEmail: string;
};

/** The account and its stored data. Each slice takes its own part. */
type StartedSession = {
  serverUrl: string;
  profile: Profile;
  history: RecentSearch[] | null;
  resultCache: ResultCache | null;
  outbox: Outbox | null;
  interruptedSearch: SearchDefinition | null;
};

const initialState: SessionState = {
  isRestoring: true,
  serverUrl: null,
  profile: null,
  signOutReason: null,
  expiredEmail: "",
};

export const sessionSlice = createSlice({
  name: "session",
  initialState,
  reducers: {
    serverSelected(state, { payload: serverUrl }: PayloadAction<string | null>) {
      state.isRestoring = false;
      state.serverUrl = serverUrl;
      state.signOutReason = null;
    },
    signInAttempted(state) {
      state.signOutReason = null;
    },
    sessionStarted(state, { payload }: PayloadAction<StartedSession>) {
      state.isRestoring = false;
      state.serverUrl = payload.serverUrl;
      state.profile = payload.profile;
    },
    profileChanged(state, { payload: profile }: PayloadAction<Profile>) {
      state.profile = profile;
    },
    sessionEnded(state, { payload: reason }: PayloadAction<SignOutReason>) {
      state.expiredEmail = reason === "expired" ? (state.profile?.user.email ?? "") : "";
      state.profile = null;
      state.signOutReason = reason;
    },
  },
});

export const { serverSelected, signInAttempted, sessionStarted, profileChanged, sessionEnded } =
  sessionSlice.actions;
