/** Runs the OpenID Connect provider that development and tests use for single sign-on. */
import { createServer } from "node:http";
import { parseArgs } from "node:util";

import { handleLogin, sendPage } from "./login";
import { renderErrorPage } from "./pages";
import { createProvider, LOGIN_PATH } from "./provider";

const { values: options } = parseArgs({
  options: {
    issuer: { type: "string" },
    "redirect-uri": { type: "string", multiple: true },
    host: { type: "string", default: "127.0.0.1" },
  },
});
if (!options.issuer || !options["redirect-uri"]) {
  throw new Error("--issuer and --redirect-uri are required");
}

const provider = createProvider(options.issuer, options["redirect-uri"]);
const handleProtocolRequest = provider.callback();

const server = createServer((request, response) => {
  const isLoginRequest = request.url?.startsWith(`${LOGIN_PATH}/`);
  const completion = isLoginRequest
    ? handleLogin(provider, request, response)
    : handleProtocolRequest(request, response);
  completion.catch((error: unknown) => sendPage(response, 400, renderErrorPage(String(error))));
});
server.listen(Number(new URL(options.issuer).port), options.host);
