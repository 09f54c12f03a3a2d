import { json } from "node:stream/consumers";
import { z } from "zod";
import { getLoopbackUrl } from "../addresses";
import { renderMailboxPage } from "./renderMailboxPage";
import { startHttpServer, type Service } from "./startHttpServer";

const MAX_DISPLAYED_MAIL_COUNT = 200;

const mailSchema = z.object({ to: z.string(), subject: z.string(), text: z.string() });
export type ReceivedMail = z.infer<typeof mailSchema> & { receivedAt: number };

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
    response
      .setHeader("content-type", "text/html")
      .end(renderMailboxPage(latestMails, backOfficeUrl));
  });
}
