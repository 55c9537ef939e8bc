import type { TokenPair } from "@/lib/types";

/**
 * A token is "kind:email:serial". An unknown one is accepted, so that a stored session survives a
 * reload, which also restarts the fake server.
 */
export class FakeTokens {
  private readonly validityByToken = new Map<string, boolean>();

  issuePair(email: string): TokenPair {
    const suffix = `${email}:${Date.now()}-${this.validityByToken.size}`;
    const pair = { accessToken: `access:${suffix}`, refreshToken: `refresh:${suffix}` };
    this.validityByToken.set(pair.accessToken, true).set(pair.refreshToken, true);
    return pair;
  }

  findEmail(token: string): string | undefined {
    return this.validityByToken.get(token) === false ? undefined : token.split(":")[1];
  }

  revokeTokensContaining(text: string): void {
    for (const token of this.validityByToken.keys()) {
      if (token.includes(text)) this.validityByToken.set(token, false);
    }
  }
}
