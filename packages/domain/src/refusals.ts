import { z } from "zod";

/** The text that users see for each stable refusal code. */
export const REFUSAL_MESSAGES = {
  "no-connection": "No connection. Check your network and try again.",
  "storage-failed": "This phone could not save that. Free some storage and try again.",
  unexpected: "Something went wrong. Please try again.",
  "invalid-request": "Some of that could not be read. Check it and try again.",
  "not-found": "That item no longer exists.",
  "rate-limited": "Too many attempts. Wait a few minutes and try again.",

  "wrong-credentials": "That email and password don't match.",
  "session-expired": "Your session has ended. Sign in again.",
  "two-step-required": "This company asks for a two-step code. Sign in again to get one.",
  "wrong-code": "That code is not right. Check it and try again.",
  "code-expired": "That code has expired. Ask for a new one.",
  "challenge-expired": "This attempt has expired. Start again.",
  "code-locked": "Too many wrong codes. Wait 5 minutes and try again.",
  "resend-too-soon": "Wait 30 seconds before asking for another code.",
  "mail-failed": "The email could not be sent. Try again, or contact your administrator.",
  "link-expired": "This link has expired or was already used. Ask for a new one.",

  "membership-ended": "You no longer have access to this company.",
  "administrator-required": "Only an administrator can do this.",
  "not-my-team": "This person is not on your team.",
  "owner-required": "Only the person it belongs to can do this.",
  "own-item": "You can't decide on your own timesheet or time off.",

  "timesheet-not-open": "Timesheet not open. Choose another date, or ask for it to be reopened.",
  "day-full": "That day would have more than 24 hours.",
  "no-such-period": "No timesheet period covers that date.",
  "no-such-project": "That project does not exist in this company.",
  "hours-mismatch": "The hours don't match the start and end times.",
  "unsent-entries": "Some hours in this period are still waiting to send.",
  "failed-entries": "Some hours in this period could not be saved. Fix or delete them first.",
  "timer-running": "Stop the timer before you submit this period.",
  "item-changed": "This has changed since you opened it. Check it again.",
  "wrong-status": "That can't be done in its current status.",
  "comment-required": "Add a comment that says why.",
  "reason-required": "Give a reason. It goes on the record.",
  "no-approver": "Nobody else can reopen this timesheet. Contact your company.",

  "end-before-start": "The end date can't be before the start date.",
  "leave-too-long": "A request can cover at most 366 days.",
  "no-working-days": "Those dates have no working day.",
  "no-such-leave-type": "That type of time off is no longer offered.",
  "already-requested":
    "Your earlier attempt did arrive. Check your requests before you send another.",
  "cancel-date-outside-range": "Choose a date inside the request, after its first day.",

  "edit-conflict":
    "Another administrator has changed this since you opened it. Close it and check it again.",
  "already-member": "Someone with this email address is already in the company.",
  "employee-number-taken": "Someone else has this employee number.",
  "name-taken": "That name is already in use.",
  "holiday-date-taken": "That date already has a holiday.",
  "no-such-account": "That account does not exist in this company.",
  "own-supervisor": "Nobody can be their own supervisor.",
  "invalid-supervisor": "Choose an active person with the supervisor role.",
  "supervisor-has-team": "Move this person's team to another supervisor first.",
  "daily-hours-locked":
    "Locked timesheets rest on these hours. Add a schedule from the day that they change.",
  "leave-pay-locked":
    "Leave of this type has been approved on these terms. Archive it and add a new type.",
  "leave-year-in-use":
    "The leave year can't change any more: balances already count leave or adjustments in it.",
  "last-administrator": "A company needs an administrator. Make someone else one first.",
  "too-many-adjustments": "A person can have at most 500 balance adjustments.",
  "report-too-large": "That report is too large. Choose fewer dates.",
} as const;

export type RefusalCode = keyof typeof REFUSAL_MESSAGES;

export const refusalCodeSchema = z.custom<RefusalCode>(
  (code) => typeof code === "string" && Object.keys(REFUSAL_MESSAGES).includes(code),
);

/** The `details` of a callable's error. */
export const refusalDetailsSchema = z.object({ code: refusalCodeSchema, message: z.string() });

/** An expected refusal. Its message is written for users. */
export class RefusalError extends Error {
  readonly code: RefusalCode;

  constructor(code: RefusalCode, message: string = REFUSAL_MESSAGES[code]) {
    super(message);
    this.name = "RefusalError";
    this.code = code;
  }
}

export function getRefusalCode(error: unknown): RefusalCode {
  return error instanceof RefusalError ? error.code : "unexpected";
}

/** Returns text that is safe to show for any thrown value. */
export function getErrorMessage(error: unknown): string {
  return error instanceof RefusalError ? error.message : REFUSAL_MESSAGES.unexpected;
}
