import escapeHtml from "escape-html";
import { readFileSync } from "node:fs";
import path from "node:path";

import testLogins from "../test-logins.json";

const STYLESHEET = readFileSync(path.join(__dirname, "pages.css"), "utf8");

export function renderLoginPage(email: string, errorMessage?: string): string {
  return renderPage(
    "Sign in to Harbourline",
    `<p>Continue to Ninefold with your work account.</p>
    <form method="post">
      <label for="email">Email</label>
      <input id="email" name="email" type="email" value="${escapeHtml(email)}"
        autocomplete="username" required>
      <label for="password">Password</label>
      <input id="password" name="password" type="password" autocomplete="current-password" required>
      ${errorMessage ? `<p role="alert">${escapeHtml(errorMessage)}</p>` : ""}
      <button>Continue</button>
      <button name="cancel" formnovalidate>Cancel</button>
    </form>
    <footer>
      This provider is for development. Any email works with the password
      <code>${escapeHtml(testLogins.password)}</code>.
    </footer>`,
  );
}

export function renderErrorPage(errorMessage: string): string {
  return renderPage(
    "Couldn’t sign you in",
    `<p>Go back to Ninefold and try again.</p>
    <p role="alert">${escapeHtml(errorMessage)}</p>`,
  );
}

function renderPage(title: string, content: string): string {
  return `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${title}</title>
    <link rel="icon" href="data:,">
    <style>${STYLESHEET}</style>
  </head>
  <body>
    <main>
      <svg viewBox="0 0 48 48" width="48" height="48" aria-hidden="true">
        <rect width="48" height="48" rx="12" fill="#12355b" />
        <path d="M10 20q7-7 14 0t14 0M10 30q7-7 14 0t14 0" fill="none" stroke="#fff"
          stroke-width="3" stroke-linecap="round" />
      </svg>
      <h1>${title}</h1>
      ${content}
    </main>
  </body>
</html>`;
}
