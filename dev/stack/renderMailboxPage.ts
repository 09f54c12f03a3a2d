import escapeHtml from "escape-html";
import type { ReceivedMail } from "./startMailbox";

/** Escapes `text`, and links only the addresses that lead into the back office. */
function renderText(text: string, backOfficeUrl: string): string {
  const renderWord = (word: string): string =>
    word.startsWith(`${backOfficeUrl}/`)
      ? `<a href="${escapeHtml(word)}">${escapeHtml(word)}</a>`
      : escapeHtml(word);
  return text.split(/(\s+)/).map(renderWord).join("");
}

export function renderMailboxPage(mails: ReceivedMail[], backOfficeUrl: string): string {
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
