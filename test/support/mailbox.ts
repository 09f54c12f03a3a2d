import { setTimeout } from "node:timers/promises";
import { getLoopbackUrl } from "../../dev/addresses";
import type { ReceivedMail } from "../../dev/stack/startMailbox";
import { ports } from "./environment";

const MAIL_TIMEOUT_MILLISECONDS = 45_000;
const POLL_INTERVAL_MILLISECONDS = 100;

/** Returns the mails sent to `email` so far, oldest first. */
export async function readMails(email: string): Promise<ReceivedMail[]> {
  const query = new URLSearchParams({ to: email });
  const response = await fetch(`${getLoopbackUrl(ports.mailbox)}/mails?${query}`);
  return response.json();
}

/** Waits until `matchCount` mails to `email` match `pattern`, and returns the newest match. */
async function waitForMatch(email: string, pattern: RegExp, matchCount: number) {
  const deadline = Date.now() + MAIL_TIMEOUT_MILLISECONDS;
  while (Date.now() < deadline) {
    const matches = (await readMails(email)).flatMap(({ text }) => pattern.exec(text)?.[0] ?? []);
    if (matches.length >= matchCount) return matches.at(-1);
    await setTimeout(POLL_INTERVAL_MILLISECONDS);
  }
  throw new Error(`Timed out waiting for mail ${matchCount} to ${email} that matches ${pattern}.`);
}

/** Returns the newest code, once `email` has received `codeCount` of them. */
export function waitForTwoStepCode(email: string, codeCount = 1) {
  return waitForMatch(email, /(?<![\w-])\d{6}(?![\w-])/, codeCount);
}

/** Returns the newest invitation or reset link, once `email` has received `linkCount` of them. */
export async function waitForPasswordLink(email: string, linkCount = 1) {
  const url = await waitForMatch(email, /http\S+\/set-password\/[\w-]+/, linkCount);
  return { url, token: url.split("/").at(-1) };
}
