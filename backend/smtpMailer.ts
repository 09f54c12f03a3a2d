import type { Transporter } from "nodemailer";
import type { Mailer } from "./src/platform/dependencies";

const TIMEOUT_MILLISECONDS = 10_000;

export interface SmtpSettings {
  /** For example `smtps://user:password@mail.example.com:465`. */
  url: string;
  from: string;
}

/** Loads nodemailer and calls `getSettings` on the first mail, when secrets are available. */
export function createSmtpMailer(getSettings: () => SmtpSettings): Mailer {
  let transporter: Transporter | undefined;
  return {
    async send(mail) {
      const { url, from } = getSettings();
      const { createTransport } = await import("nodemailer");
      transporter ??= createTransport({
        url,
        // Limits a batch of invitations to a few connections, as mail providers require.
        pool: true,
        maxConnections: 3,
        connectionTimeout: TIMEOUT_MILLISECONDS,
        greetingTimeout: TIMEOUT_MILLISECONDS,
        socketTimeout: TIMEOUT_MILLISECONDS,
      });
      await transporter.sendMail({ ...mail, from });
    },
  };
}
