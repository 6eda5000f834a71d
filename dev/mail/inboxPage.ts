import { element, textElement } from "../samples/xml";
import type { CaughtMessage } from "./mailCatcher";

const SHOWN_MESSAGES = 100;

const STYLE = `
  :root { color-scheme: light dark; font: 16px/1.5 system-ui, sans-serif; }
  body { max-width: 40rem; margin: 0 auto; padding: 2rem 1.25rem; overflow-wrap: anywhere; }
  header { display: flex; align-items: baseline; justify-content: space-between; }
  h1 { margin: 0; font-size: 1.5rem; }
  h2 { margin: 0; font-size: 1.1rem; }
  p { margin: 0; opacity: 0.7; }
  article { margin-top: 1.25rem; padding-top: 1.25rem; border-top: 1px solid #8885; }
  pre { margin: 0.75rem 0 0; font: inherit; white-space: pre-wrap; }
`;

const EMPTY_INBOX = `<article>
  <h2>No mail yet</h2>
  <p>Ask for a sign-in code in the app, then refresh.</p>
</article>`;

function renderMessage({ to, subject, text }: CaughtMessage): string {
  return element("article", [
    textElement("h2", subject),
    textElement("p", `To ${to}`),
    textElement("pre", text),
  ]);
}

export function renderInboxPage(messages: readonly CaughtMessage[]): string {
  return `<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Lamella dev inbox</title>
<style>${STYLE}</style>
<header><h1>Lamella dev inbox</h1><a href="/">Refresh</a></header>
<main>
<p>Mail stops here and reaches nobody. The newest ${SHOWN_MESSAGES} messages show.</p>
${messages.slice(0, SHOWN_MESSAGES).map(renderMessage).join("\n") || EMPTY_INBOX}
</main>
</html>`;
}
