import type { ReactElement } from "react";
import { useCompany, useRecords, useToday } from "../../../hooks/companyData";
import { createPeopleJob } from "../jobs/createPeopleJob";
import { useFileReading } from "../reading/useFileReading";
import { useBalanceLeaveTypes } from "../useBalanceLeaveTypes";
import { FileStep, type FileStepProps } from "./FileStep";

export function PeopleFileStep(props: FileStepProps): ReactElement {
  const leaveTypes = useBalanceLeaveTypes();
  const state = {
    company: useCompany(),
    members: useRecords("memberships"),
    today: useToday(),
    leaveTypes,
  };
  const reading = useFileReading({ leaveTypes }, (readers, options) =>
    readers.readPeople(props.file, options),
  );
  return (
    <FileStep
      {...props}
      reading={reading}
      nouns={["person", "people"]}
      createJob={(result) => createPeopleJob(props.target, result, state)}
    />
  );
}
