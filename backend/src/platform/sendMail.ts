import { RefusalError } from "@hourtide/domain";
import * as logger from "firebase-functions/logger";
import type { Mail, Mailer } from "./dependencies";

/** @throws RefusalError "mail-failed" after logging the cause for the operator. */
export async function sendMail(mailer: Mailer, mail: Mail): Promise<void> {
  try {
    await mailer.send(mail);
  } catch (error) {
    logger.error("Mailer.send failed.", error);
    throw new RefusalError("mail-failed");
  }
}
