import { getErrorMessage } from "@hourtide/domain";
import { toast } from "sonner";
import { logUnexpectedError } from "../logUnexpectedError";

const ERROR_DURATION_MILLISECONDS = 10_000;

/** For the failure of an action that has no form to show it. */
export function showErrorToast(error: unknown): void {
  logUnexpectedError(error);
  toast.error(getErrorMessage(error), { duration: ERROR_DURATION_MILLISECONDS });
}
