import type { Adapter, AdapterPayload } from "oidc-provider";

/** Stores one oidc-provider model until the process exits. The provider checks expiry itself. */
export class MemoryAdapter implements Adapter {
  private readonly payloadsById = new Map<string, AdapterPayload>();

  async upsert(id: string, payload: AdapterPayload): Promise<void> {
    this.payloadsById.set(id, payload);
  }

  async find(id: string): Promise<AdapterPayload | undefined> {
    return this.payloadsById.get(id);
  }

  async findByUid(uid: string): Promise<AdapterPayload | undefined> {
    return [...this.payloadsById.values()].find((payload) => payload.uid === uid);
  }

  async findByUserCode(userCode: string): Promise<AdapterPayload | undefined> {
    return [...this.payloadsById.values()].find((payload) => payload.userCode === userCode);
  }

  async consume(id: string): Promise<void> {
    const consumed = Math.floor(Date.now() / 1000);
    this.payloadsById.set(id, { ...this.payloadsById.get(id), consumed });
  }

  async destroy(id: string): Promise<void> {
    this.payloadsById.delete(id);
  }

  async revokeByGrantId(grantId: string): Promise<void> {
    for (const [id, payload] of this.payloadsById) {
      if (payload.grantId === grantId) {
        this.payloadsById.delete(id);
      }
    }
  }
}
