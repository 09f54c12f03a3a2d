import { getErrorMessage } from "@hourtide/domain";
import type { ReactNode } from "react";
import { Banner } from "./Banner";

/** Shows any thrown value in words that are safe for users. Renders nothing without an `error`. */
export function ErrorBanner({ error }: { error: unknown }): ReactNode {
  return error ? <Banner tone="danger" message={getErrorMessage(error)} /> : null;
}
