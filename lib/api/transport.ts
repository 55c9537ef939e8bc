import createClient, { type Client } from "openapi-fetch";
import { z } from "zod/v3";

import { ApiError } from "@/lib/api/errors";
import type { paths } from "@/lib/api/schema";
import type { Services } from "@/lib/services";

export const REQUEST_TIMEOUT_MS = 30_000;

const errorBodySchema = z.object({ code: z.string(), message: z.string() });

type ClientResult<T> = { data?: T; error?: unknown; response: Response };

/** Builds and sends one request. It is called again when the request is repeated. */
export type Operation<T> = (client: Client<paths>) => Promise<ClientResult<T>>;

export type ServerConnection = { serverUrl: string; fetch: Services["fetch"] };

type RequestOptions = {
  accessToken?: string;
  /** The request is cancelled when any of these aborts. */
  signals?: AbortSignal[];
};

/** Resolves to the response's body, or rejects with an `ApiError`. The timeout includes the body. */
export async function sendRequest<T>(
  connection: ServerConnection,
  operation: Operation<T>,
  { accessToken, signals = [] }: RequestOptions = {},
): Promise<T> {
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const client = createClient<paths>({
    baseUrl: connection.serverUrl,
    fetch: connection.fetch,
    headers: accessToken ? { Authorization: `Bearer ${accessToken}` } : {},
    signal: controller.signal,
  });

  throwIfCancelled(signals);
  const timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
  signals.forEach((signal) => signal.addEventListener("abort", abortRequest));
  let result: ClientResult<T>;
  try {
    result = await operation(client);
  } catch (error) {
    // Expo's fetch throws one error type for aborts and network failures alike.
    throwIfCancelled(signals);
    throw new ApiError("network", `The request did not complete: ${String(error)}`);
  } finally {
    clearTimeout(timer);
    signals.forEach((signal) => signal.removeEventListener("abort", abortRequest));
  }
  throwIfCancelled(signals);
  return readResult(result);
}

function throwIfCancelled(signals: AbortSignal[]): void {
  if (signals.some((signal) => signal.aborted)) {
    throw new ApiError("cancelled", "The request was cancelled.");
  }
}

/** A proxy or captive portal can answer with any status, so only the API's own bodies count. */
function readResult<T>({ data, error, response }: ClientResult<T>): T {
  if (data !== undefined || response.status === 204) return data as T;

  const body = errorBodySchema.safeParse(error);
  if (!body.success) {
    throw new ApiError("network", `The response with status ${response.status} has no API body.`);
  }
  const retryAfterSeconds = Number(response.headers.get("Retry-After")) || null;
  throw new ApiError(body.data.code, body.data.message, response.status, retryAfterSeconds);
}
