import { initializeApp } from "firebase-admin/app";
import { setGlobalOptions } from "firebase-functions/options";
import { defineSecret, defineString } from "firebase-functions/params";
import { createSmtpMailer } from "./smtpMailer";
import { createFunctions } from "./src/createFunctions";

const smtpUrl = defineSecret("SMTP_URL");
const mailFrom = defineString("MAIL_FROM", { description: "The sender of Hourtide's mail" });
const backOfficeUrl = defineString("BACK_OFFICE_URL", {
  description: "The address of the back office",
});
const webApiKey = defineString("WEB_API_KEY", {
  description: "The Firebase project's Web API key",
});
const region = defineString("REGION", {
  default: "us-central1",
  description: "The region of the functions",
});

function readSetting(parameter: { name: string; value: () => string }): string {
  const value = parameter.value();
  if (!value) throw new Error(`The setting ${parameter.name} is missing. See docs/going-live.md.`);
  return value;
}

initializeApp();
setGlobalOptions({ region });

export const { auth, staff, setup, reports, imports, dailyPeriods, hourlyReminders } =
  createFunctions(
    {
      mailer: createSmtpMailer(() => ({ url: readSetting(smtpUrl), from: readSetting(mailFrom) })),
      clock: Date,
      getSettings: () => ({
        backOfficeUrl: readSetting(backOfficeUrl),
        webApiKey: readSetting(webApiKey),
        identityToolkitUrl: "https://identitytoolkit.googleapis.com",
      }),
    },
    [smtpUrl],
  );
