import { parseRequest, type FakeRequest, type FakeServer } from "@/dev/fakes/server";
import { flushUpdates } from "@/testing/time";

type Interceptor = (forward: () => Promise<Response>) => Promise<Response>;

/** Sits between the app and the fake server. It records requests, and can replace or hold responses. */
export class TestNetwork {
  isOnline = true;
  private readonly requests: FakeRequest[] = [];
  private readonly interceptorsByRoute = new Map<string, Interceptor>();

  constructor(private readonly server: FakeServer) {}

  async fetch(request: Request): Promise<Response> {
    if (!this.isOnline) throw new Error("Network request failed");
    const parsedRequest = await parseRequest(request);
    this.requests.push(parsedRequest);

    const interceptor = this.interceptorsByRoute.get(parsedRequest.route);
    this.interceptorsByRoute.delete(parsedRequest.route);
    const forward = (): Promise<Response> => this.server.fetch(request);
    return interceptor ? interceptor(forward) : forward();
  }

  listRequests(route: string): FakeRequest[] {
    return this.requests.filter((request) => request.route === route);
  }

  /** Answers the next request to `route` without the server seeing it. */
  replaceNextResponse(route: string, response: Response | Error): void {
    this.interceptorsByRoute.set(route, async () => {
      if (response instanceof Error) throw response;
      return response;
    });
  }

  /** Lets the server handle the next request to `route`, and then fails it as a network error. */
  dropNextResponse(route: string): void {
    this.interceptorsByRoute.set(route, async (forward) => {
      await forward();
      throw new Error("Network request failed");
    });
  }

  /**
   * Lets the server handle the next request to `route`, and holds its response until the returned
   * function is called. The response is delivered even if the app has aborted the request.
   */
  holdNextResponse(route: string): () => Promise<void> {
    let release: () => void;
    const released = new Promise<void>((resolve) => {
      release = resolve;
    });
    this.interceptorsByRoute.set(route, async (forward) => {
      const response = await forward();
      await released;
      return response;
    });
    return () => {
      release();
      return flushUpdates();
    };
  }
}
