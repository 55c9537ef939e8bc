import { hasCode, hasStatus, isRefusal } from "@/lib/api/errors";
import { sendRequest, type Operation, type ServerConnection } from "@/lib/api/transport";
import type { TokenPair } from "@/lib/types";

export type SessionListeners = {
  onExpired: () => void;
  onSuspended: () => void;
  onMembershipMissing: () => void;
};

type Options = SessionListeners & {
  connection: ServerConnection;
  getTokens: () => TokenPair;
  saveTokens: (tokens: TokenPair) => Promise<void>;
  /** Aborts when the session ends. No response is delivered after that. */
  sessionSignal: AbortSignal;
};

/** Both methods reject with an `ApiError`. */
export type SessionClient = {
  /** Adds the bearer token, and answers a 401 with one refresh and one repeat. */
  send: <T>(operation: Operation<T>, signal?: AbortSignal) => Promise<T>;
  /** Replaces the tokens with those that `operation` returns. A refusal ends the session. */
  renewTokens: (operation: Operation<TokenPair>) => Promise<void>;
};

export function createSessionClient(options: Options): SessionClient {
  const { connection, getTokens, sessionSignal } = options;
  /** Every request that gets a 401 meanwhile waits for this one renewal. */
  let pendingRenewal: Promise<void> | null = null;

  function renewTokens(operation: Operation<TokenPair>): Promise<void> {
    pendingRenewal = requestTokens(operation).finally(() => {
      pendingRenewal = null;
    });
    return pendingRenewal;
  }

  async function requestTokens(operation: Operation<TokenPair>): Promise<void> {
    try {
      const { accessToken, refreshToken } = await sendRequest(connection, operation, {
        signals: [sessionSignal],
      });
      await options.saveTokens({ accessToken, refreshToken });
    } catch (error) {
      if (hasCode(error, "membership_suspended")) options.onSuspended();
      else if (hasStatus(error, 401) || isRefusal(error)) options.onExpired();
      throw error;
    }
  }

  async function sendOnce<T>(operation: Operation<T>, signals: AbortSignal[]): Promise<T> {
    try {
      return await sendRequest(connection, operation, {
        accessToken: getTokens().accessToken,
        signals,
      });
    } catch (error) {
      if (hasCode(error, "membership_suspended")) options.onSuspended();
      if (hasCode(error, "membership_missing")) options.onMembershipMissing();
      throw error;
    }
  }

  async function send<T>(operation: Operation<T>, signal?: AbortSignal): Promise<T> {
    const signals = signal ? [sessionSignal, signal] : [sessionSignal];
    const sentTokens = getTokens();
    try {
      return await sendOnce(operation, signals);
    } catch (error) {
      if (!hasStatus(error, 401)) throw error;
    }

    if (pendingRenewal !== null) {
      await pendingRenewal;
    } else if (getTokens() === sentTokens) {
      const body = { refreshToken: sentTokens.refreshToken };
      await renewTokens((client) => client.POST("/auth/refresh", { body }));
    }
    return sendOnce(operation, signals);
  }

  return { send, renewTokens };
}
