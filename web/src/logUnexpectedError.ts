import { getRefusalCode } from "@hourtide/domain";

/** Refusals are shown to the user and are not faults, so they stay out of the console. */
export function logUnexpectedError(error: unknown): void {
  if (getRefusalCode(error) === "unexpected") console.error(error);
}
