// The functions' dev entry. It hands in the local mailbox and the Auth emulator.
import { initializeApp } from "firebase-admin/app";
import { createFunctions } from "../../backend/src/createFunctions";
import type { Mailer } from "../../backend/src/platform/dependencies";

function readEnvironmentVariable(name: string): string {
  const value = process.env[name];
  if (!value) throw new Error(`The environment variable ${name} is not set.`);
  return value;
}

const mailboxMailer: Mailer = {
  async send(mail) {
    const response = await fetch(readEnvironmentVariable("HOURTIDE_MAILBOX_URL"), {
      method: "POST",
      headers: { "content-type": "application/json" },
      body: JSON.stringify(mail),
    });
    if (!response.ok) throw new Error(`The mailbox returned HTTP ${response.status}.`);
  },
};

initializeApp();

export const { auth, staff, setup, reports, imports } = createFunctions({
  mailer: mailboxMailer,
  clock: Date,
  getSettings: () => ({
    backOfficeUrl: readEnvironmentVariable("HOURTIDE_BACK_OFFICE_URL"),
    identityToolkitUrl: `http://${readEnvironmentVariable("FIREBASE_AUTH_EMULATOR_HOST")}/identitytoolkit.googleapis.com`,
    webApiKey: "demo-api-key",
  }),
});
