import { createItem, type FakeItem } from "@/dev/fakes/item";
import { ITEM_SEEDS } from "@/dev/fakes/item-seeds";
import { MEMBER_ROUTES } from "@/dev/fakes/member-routes";
import { ORGANISATION, PEOPLE, type Person } from "@/dev/fakes/people";
import {
  createEmptyResponse,
  createErrorResponse,
  createJsonResponse,
} from "@/dev/fakes/responses";
import { FakeTokens } from "@/dev/fakes/tokens";
import { createUserData, type UserData } from "@/dev/fakes/user-data";
import type { components } from "@/lib/api/schema";
import type { Profile, Role } from "@/lib/types";

type Schemas = components["schemas"];

const ID_PATTERN = /^(\/items|\/saved-searches)\/(?!new-match-counts)([^/]+)/;

export type FakeConfig = {
  /** `role` and `membershipStatus` apply to the member's test login. */
  role: Role;
  membershipStatus: "active" | "suspended" | "missing";
  delayMs: number;
  /** With "lostResponse" the server applies the request. With the others it never sees it. */
  failure: "none" | "serverError" | "network" | "lostResponse" | "captivePortal";
};

export type FakeRequest = {
  /** The method and the path's template, such as "GET /items/{id}/preview". */
  route: string;
  id: string | null;
  parameters: URLSearchParams;
  body: unknown;
  accessToken: string;
  signal: AbortSignal;
};

/** An in-memory stand-in for the API, reached through `fetch`. */
export class FakeServer {
  config: FakeConfig = { role: "member", membershipStatus: "active", delayMs: 0, failure: "none" };
  items: FakeItem[] = ITEM_SEEDS.map((seed, index) => createItem(`item-${index + 1}`, seed));
  private readonly tokens = new FakeTokens();
  private readonly userDataByEmail = new Map<string, UserData>();

  configure(changes: Partial<FakeConfig>): void {
    this.config = { ...this.config, ...changes };
  }

  getUserData(email: string): UserData {
    const data = this.userDataByEmail.get(email) ?? createUserData(findPerson(email)?.id ?? email);
    this.userDataByEmail.set(email, data);
    return data;
  }

  expireAccessTokens(): void {
    this.tokens.revokeTokensContaining("access:");
  }

  expireSessions(): void {
    this.expireAccessTokens();
    this.tokens.revokeTokensContaining("refresh:");
  }

  async fetch(request: Request): Promise<Response> {
    const { delayMs, failure } = this.config;
    if (delayMs > 0) await waitUnlessAborted(delayMs, request.signal);

    if (failure === "serverError") return createErrorResponse(500, "internal_error");
    if (failure === "captivePortal")
      return new Response("<html><body>Sign in to Wi-Fi</body></html>");
    if (failure === "network") throw new Error("Network request failed");
    const response = this.respond(await parseRequest(request));
    if (failure === "lostResponse") throw new Error("Network request failed");
    return response;
  }

  private respond(request: FakeRequest): Response {
    switch (request.route) {
      case "GET /health":
        return createJsonResponse({ service: "ninefold", version: "fake" });
      case "POST /auth/login": {
        const { email, password } = request.body as Schemas["LoginRequest"];
        const person = findPerson(email);
        const isValid = person && this.getUserData(person.email).password === password;
        return isValid ? this.signIn(person) : createErrorResponse(401, "invalid_credentials");
      }
      case "POST /auth/sso/token": {
        const person = findPerson((request.body as { code: string }).code);
        return person ? this.signIn(person) : createErrorResponse(401, "invalid_sso_code");
      }
      case "POST /auth/refresh": {
        const person = findPerson(
          this.tokens.findEmail((request.body as Schemas["RefreshTokenRequest"]).refreshToken),
        );
        return person ? this.signIn(person) : createErrorResponse(401, "invalid_refresh_token");
      }
      case "POST /auth/logout":
        this.tokens.revokeTokensContaining(
          (request.body as Schemas["RefreshTokenRequest"]).refreshToken,
        );
        return createEmptyResponse();
      default:
        return this.respondToUser(request);
    }
  }

  private respondToUser(request: FakeRequest): Response {
    const person = findPerson(this.tokens.findEmail(request.accessToken));
    if (!person) return createErrorResponse(401, "unauthenticated");
    const profile = this.getProfile(person);
    if (profile.membership?.status === "suspended")
      return createErrorResponse(403, "membership_suspended");

    if (request.route === "GET /me") return createJsonResponse(profile);
    if (request.route === "PUT /me/password")
      return this.changePassword(person, request.body as Schemas["PasswordChangeRequest"]);
    if (!profile.membership) return createErrorResponse(403, "membership_missing");

    const context = {
      ...request,
      userId: person.id,
      role: profile.membership.role,
      data: this.getUserData(person.email),
      items: this.items,
    };
    return MEMBER_ROUTES[request.route]?.(context) ?? createErrorResponse(404, "not_found");
  }

  private signIn(person: Person): Response {
    const { user, membership } = this.getProfile(person);
    if (membership?.status === "suspended") return createErrorResponse(403, "membership_suspended");
    return createJsonResponse<Schemas["LoginResponse"]>({
      ...this.tokens.issuePair(person.email),
      user,
    });
  }

  private changePassword({ email }: Person, body: Schemas["PasswordChangeRequest"]): Response {
    const data = this.getUserData(email);
    if (data.password !== body.currentPassword)
      return createErrorResponse(403, "incorrect_password");
    data.password = body.newPassword;
    this.tokens.revokeTokensContaining(email);
    return createEmptyResponse();
  }

  private getProfile(person: Person): Profile {
    const user = {
      id: person.id,
      email: person.email,
      displayName: person.name,
      avatarUrl: null,
      createdAt: "2026-09-01T09:00:00Z",
      hasPassword: true,
    };
    const { role, membershipStatus: status } = this.getMembershipConfig(person);
    if (status === "missing") return { user, membership: null, organisation: null };
    return {
      user,
      membership: { userId: person.id, orgId: ORGANISATION.id, role, status },
      organisation: ORGANISATION,
    };
  }

  private getMembershipConfig(person: Person): Pick<FakeConfig, "role" | "membershipStatus"> {
    if (person === PEOPLE.maya) return this.config;
    if (person === PEOPLE.oliver) return { role: "member", membershipStatus: "suspended" };
    if (person === PEOPLE.noor) return { role: "member", membershipStatus: "missing" };
    return { role: person === PEOPLE.sam ? "admin" : "member", membershipStatus: "active" };
  }
}

export async function parseRequest(request: Request): Promise<FakeRequest> {
  const { pathname, searchParams } = new URL(request.url);
  const text = request.method === "GET" ? "" : await request.clone().text();
  return {
    route: `${request.method} ${pathname.replace(ID_PATTERN, "$1/{id}")}`,
    id: ID_PATTERN.exec(pathname)?.[2] ?? null,
    parameters: searchParams,
    body: text ? JSON.parse(text) : null,
    accessToken: request.headers.get("Authorization")?.replace("Bearer ", "") ?? "",
    signal: request.signal,
  };
}

function findPerson(email: string | undefined): Person | undefined {
  return Object.values(PEOPLE).find((person) => person.email === email?.toLowerCase());
}

function waitUnlessAborted(delayMs: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    setTimeout(resolve, delayMs);
    signal.addEventListener("abort", () => reject(new Error("The operation was aborted.")));
  });
}
