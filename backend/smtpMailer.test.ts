import { once } from "node:events";
import { text } from "node:stream/consumers";
import { SMTPServer } from "smtp-server";
import { afterEach, beforeEach, expect, test } from "vitest";
import { createSmtpMailer } from "./smtpMailer";
import { composeCodeMail, composeInvitationMail } from "./src/auth/mails";

let server;
let deliveries;

beforeEach(async () => {
  deliveries = [];
  server = new SMTPServer({
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 1,
    onAuth: ({ username, password }, _session, callback) =>
      password === "p@ss"
        ? callback(null, { user: username })
        : callback(new Error("Wrong password")),
    onData: async (stream, { envelope }, callback) => {
      deliveries.push({
        recipients: envelope.rcptTo.map(({ address }) => address),
        source: await text(stream),
      });
      callback();
    },
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
});

afterEach(() => new Promise((resolve) => server.close(resolve)));

function createMailer(password = "p%40ss") {
  const url = `smtp://hourtide:${password}@127.0.0.1:${server.server.address().port}`;
  return createSmtpMailer(() => ({ url, from: "Hourtide <time@example.com>" }));
}

test("a mail reaches the SMTP server that the URL names", async () => {
  await createMailer().send(composeCodeMail("ada@example.com", "123456"));
  expect(deliveries).toMatchObject([
    { recipients: ["ada@example.com"], source: expect.stringContaining("123456") },
  ]);
});

test("send rejects when the server refuses the login", async () => {
  await expect(
    createMailer("wrong").send(composeCodeMail("ada@example.com", "123456")),
  ).rejects.toThrow("Wrong password");
});

test("a company name adds no header and no markup", async () => {
  await createMailer().send(
    composeInvitationMail("ada@example.com", "<b>Acme</b>\r\nBcc: eve@example.com", null),
  );
  const [{ recipients, source }] = deliveries;
  const [headers] = source.split("\r\n\r\n");
  expect(recipients).toEqual(["ada@example.com"]);
  expect(headers).toContain("Content-Type: text/plain");
  expect(headers).not.toContain("eve@example.com");
});
