import type { OfficeClient } from "@hourtide/client/office";
import type { ImportReport } from "./importReport";

export interface Progress {
  label: string;
  value: number;
  max: number;
}

export type ProgressListener = (progress: Progress) => void;

/** What each kind of import hands to the preview. `run` is harmless to repeat. */
export interface ImportJob {
  /** An extra step that the administrator can opt into. */
  option?: { label: string; hint: string };
  preview: (onProgress: ProgressListener) => Promise<ImportReport>;
  run: (onProgress: ProgressListener, isOptionChosen: boolean) => Promise<ImportReport>;
}

export interface ImportTarget {
  client: OfficeClient;
  companyId: string;
  sourceName: string;
}
