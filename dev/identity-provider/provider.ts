import { generateKeyPairSync, randomUUID } from "node:crypto";
import { Provider } from "oidc-provider";

import testLogins from "../test-logins.json";
import { MemoryAdapter } from "./memory-adapter";
import { renderErrorPage } from "./pages";

export const LOGIN_PATH = "/login";

const ARTIFACT_TTL_SECONDS = 600;

/** The session expires at once, so that the next sign-in can use another account. */
const SESSION_TTL_SECONDS = 1;

/** Creates a provider with one confidential client. An account's subject is its email address. */
export function createProvider(issuer: string, redirectUris: string[]): Provider {
  const { privateKey } = generateKeyPairSync("rsa", { modulusLength: 2048 });

  return new Provider(issuer, {
    adapter: MemoryAdapter,
    clients: [
      {
        client_id: testLogins.identityProviderClient.id,
        client_secret: testLogins.identityProviderClient.secret,
        redirect_uris: redirectUris,
      },
    ],
    claims: { email: ["email", "email_verified"], profile: ["name"] },
    clockTolerance: 0,
    cookies: { keys: [randomUUID()], long: { sameSite: "lax" } },
    expiresWithSession: () => false,
    features: { devInteractions: { enabled: false } },
    findAccount: (_context, email) => ({
      accountId: email,
      claims: () => ({
        sub: email,
        email,
        email_verified: !email.startsWith("unverified"),
        name: getDisplayName(email),
      }),
    }),
    interactions: { url: (_context, interaction) => `${LOGIN_PATH}/${interaction.uid}` },
    jwks: { keys: [privateKey.export({ format: "jwk" })] },
    pkce: { methods: ["S256"], required: () => true },
    renderError: (context, details) => {
      context.type = "html";
      context.body = renderErrorPage(details.error_description ?? details.error);
    },
    ttl: {
      AccessToken: ARTIFACT_TTL_SECONDS,
      Grant: ARTIFACT_TTL_SECONDS,
      IdToken: ARTIFACT_TTL_SECONDS,
      Interaction: ARTIFACT_TTL_SECONDS,
      Session: SESSION_TTL_SECONDS,
    },
  });
}

function getDisplayName(email: string): string {
  const account = Object.values(testLogins.accounts).find((login) => login.email === email);
  return account?.name ?? email.replace(/@.*/, "");
}
