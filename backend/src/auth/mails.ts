import type { Mail } from "../platform/dependencies";

function composeMail(to: string, subject: string, paragraphs: string[]): Mail {
  return { to, subject, text: `${paragraphs.join("\n\n")}\n` };
}

export function composeCodeMail(to: string, code: string): Mail {
  return composeMail(to, "Your Hourtide code", [
    `Your code is ${code}`,
    "It works once, for 5 minutes. If you did not ask for it, change your password.",
  ]);
}

export function composeResetMail(to: string, link: string): Mail {
  return composeMail(to, "Reset your Hourtide password", [
    "Choose a new password here:",
    link,
    "The link works once, for an hour. If you did not ask for it, you can ignore this email.",
  ]);
}

/** `link` is null for a person who already has a password. */
export function composeInvitationMail(to: string, companyName: string, link: string | null): Mail {
  const instructions = link
    ? [
        "Choose your password here, then sign in to the Hourtide app:",
        link,
        "The link works once, for 7 days.",
      ]
    : ["Sign in to the Hourtide app with the password that you already have."];
  return composeMail(to, "You are invited to Hourtide", [
    `${companyName} has added you to Hourtide, where you log hours and ask for time off.`,
    ...instructions,
  ]);
}
