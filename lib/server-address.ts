export type ServerAddressError = "required" | "invalid" | "insecure" | "unreachable";

type ParsedAddress = { url: string; error: null } | { url: null; error: ServerAddressError };

/** Turns a typed address into a base URL with no trailing slash. A bare host gets https. */
export function parseServerAddress(address: string, allowedProtocols: string[]): ParsedAddress {
  const text = address.trim();
  if (text === "") return { url: null, error: "required" };

  const url = parseUrl(text.includes("://") ? text : `https://${text}`);
  // A username means that the user typed their email address.
  if (url === null || url.username !== "" || /\s/.test(text))
    return { url: null, error: "invalid" };
  if (!allowedProtocols.includes(url.protocol)) {
    return { url: null, error: url.protocol === "http:" ? "insecure" : "invalid" };
  }
  return { url: removeTrailingSlashes(url.origin + url.pathname), error: null };
}

export function removeTrailingSlashes(url: string): string {
  return url.replace(/\/+$/, "");
}

function parseUrl(text: string): URL | null {
  try {
    return new URL(text);
  } catch {
    return null;
  }
}
