import type { TableOptions } from "@hourtide/files";
import { keepPreviousData, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { wrap, type Remote } from "comlink";
import { useId, useState } from "react";
import type { FileReaders } from "./fileReader.worker";

export interface FileReading<Result> {
  query: UseQueryResult<Result>;
  /** The corrections and answers so far. */
  tableOptions: TableOptions;
  changeOptions: (changes: TableOptions) => void;
}

/** Each read has its own worker, so that aborting stops the work and finishing frees its memory. */
function runInWorker<Result>(
  read: (readers: Remote<FileReaders>) => Promise<Result>,
  signal: AbortSignal,
): Promise<Result> {
  const worker = new Worker(new URL("./fileReader.worker.ts", import.meta.url), { type: "module" });
  return new Promise<Result>((resolve, reject) => {
    worker.addEventListener("error", reject);
    signal.addEventListener("abort", reject);
    read(wrap<FileReaders>(worker)).then(resolve, reject);
  }).finally(() => worker.terminate());
}

/** Reads a file off the main thread, again whenever `settings` or the table options change. */
export function useFileReading<Settings extends object, Result>(
  settings: Settings,
  read: (readers: Remote<FileReaders>, options: Settings & TableOptions) => Promise<Result>,
): FileReading<Result> {
  const [tableOptions, setTableOptions] = useState<TableOptions>({});
  const options = { ...settings, ...tableOptions };
  const query = useQuery({
    queryKey: ["fileReading", useId(), options],
    queryFn: ({ signal }) => runInWorker((readers) => read(readers, options), signal),
    placeholderData: keepPreviousData,
    staleTime: "static",
    gcTime: 0,
    structuralSharing: false,
  });

  function changeOptions(changes: TableOptions): void {
    const columns = { ...tableOptions.columns, ...changes.columns };
    setTableOptions({ ...tableOptions, ...changes, columns });
  }

  return { query, tableOptions, changeOptions };
}
