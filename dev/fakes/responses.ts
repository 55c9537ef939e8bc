export function createJsonResponse<Body>(body: Body, status = 200): Response {
  return new Response(JSON.stringify(body), {
    status,
    headers: { "Content-Type": "application/json" },
  });
}

export function createErrorResponse(status: number, code: string): Response {
  return createJsonResponse({ code, message: `The fake server answered with ${code}.` }, status);
}

export function createEmptyResponse(): Response {
  return new Response(null, { status: 204 });
}
