import escapeHtml from "escape-html";
import { json } from "node:stream/consumers";
import { z } from "zod";
import { getLoopbackUrl } from "../addresses";
import { startHttpServer, type Service } from "./startHttpServer";

const MAX_DISPLAYED_MAIL_COUNT = 200;

const mailSchema = z.object({ to: z.string(), subject: z.string(), text: z.string() });
export type ReceivedMail = z.infer<typeof mailSchema> & { receivedAt: number };

/** Escapes `text`, and links only the addresses that lead into the back office. */
function renderText(text: string, backOfficeUrl: string): string {
  const renderWord = (word: string): string =>
    word.startsWith(`${backOfficeUrl}/`)
      ? `<a href="${escapeHtml(word)}">${escapeHtml(word)}</a>`
      : escapeHtml(word);
  return text.split(/(\s+)/).map(renderWord).join("");
}

function renderPage(mails: ReceivedMail[], backOfficeUrl: string): string {
  const articles = mails.map(
    ({ to, subject, text, receivedAt }) => `<article>
      <h2>${escapeHtml(subject)}</h2>
      <small>To ${escapeHtml(to)} at ${new Date(receivedAt).toLocaleTimeString()}</small>
      <p>${renderText(text, backOfficeUrl)}</p>
    </article>`,
  );
  return `<!doctype html>
    <html lang="en">
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light dark">
    <link rel="icon" href="data:,">
    <title>Hourtide mailbox</title>
    <style>
      main { max-width: 44rem; margin: 2rem auto; font: 1rem/1.5 system-ui, sans-serif; }
      article { margin: 1rem 0; padding: 1rem 1.5rem; border: 1px solid #8886; border-radius: 1rem; }
      h2 { margin: 0; font-size: 1.1rem; }
      article p { white-space: pre-wrap; overflow-wrap: anywhere; }
    </style>
    <main>
      <h1>Hourtide mailbox</h1>
      <p>Codes, invitations and password links arrive here, newest first. <a href="">Refresh</a></p>
      ${articles.join("") || "<p>No mail yet.</p>"}
    </main>`;
}

/**
 * Stands in for an SMTP server. `POST /` stores a mail, `GET /` shows the mails as a page, and
 * `GET /mails` lists them as JSON, oldest first. `?to=` restricts both to one recipient.
 */
export function startMailbox(port: number, backOfficeUrl: string): Promise<Service> {
  const mails: ReceivedMail[] = [];
  return startHttpServer(port, async (request, response) => {
    if (request.method === "POST") {
      mails.push({ ...mailSchema.parse(await json(request)), receivedAt: Date.now() });
      response.writeHead(204).end();
      return;
    }
    const { pathname, searchParams } = new URL(request.url ?? "/", getLoopbackUrl(port));
    const recipient = searchParams.get("to");
    const matchingMails = mails.filter(({ to }) => recipient === null || to === recipient);
    if (pathname === "/mails") {
      response.setHeader("content-type", "application/json").end(JSON.stringify(matchingMails));
      return;
    }
    const latestMails = matchingMails.slice(-MAX_DISPLAYED_MAIL_COUNT).reverse();
    response.setHeader("content-type", "text/html").end(renderPage(latestMails, backOfficeUrl));
  });
}
