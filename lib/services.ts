/** Everything outside the app that `createApp` depends on. Each entry point supplies its own. */
export type Services = {
  server: {
    /** The address fixed at build time, or null to ask the user. */
    url: string | null;
    /** URL protocols that a typed address may use, such as "https:". */
    allowedProtocols: string[];
  };
  fetch: (request: Request) => Promise<Response>;
  tokenStorage: {
    read: () => Promise<string | null>;
    write: (value: string) => Promise<void>;
    remove: () => Promise<void>;
  };
  linkOpener: {
    /** Rejects when no installed app handles `url`. */
    openUrl: (url: string) => Promise<void>;
    openBrowser: (url: string) => Promise<void>;
  };
  authBrowser: {
    redirectUri: string;
    /** Resolves to the redirect URL, or to null when the user closes the browser. */
    open: (authorizationUrl: string) => Promise<string | null>;
  };
  shareLink: (link: { title: string; url: string }) => Promise<void>;
  /** Reports the current state and each change. Returns the function that unsubscribes. */
  subscribeToConnectivity: (listener: (isOnline: boolean) => void) => () => void;
};
