import type { ReactElement } from "react";
import { useRecords } from "../../../hooks/companyData";
import { createProjectJob } from "../jobs/createProjectJob";
import { useFileReading } from "../reading/useFileReading";
import { FileStep, type FileStepProps } from "./FileStep";

export function ProjectFileStep(props: FileStepProps): ReactElement {
  const catalog = { accounts: useRecords("accounts"), projects: useRecords("projects") };
  const reading = useFileReading({}, (readers, options) =>
    readers.readProjects(props.file, options),
  );
  return (
    <FileStep
      {...props}
      reading={reading}
      nouns={["row", "rows"]}
      createJob={(result) => createProjectJob(props.target, result, catalog)}
    />
  );
}
