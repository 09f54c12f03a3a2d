import {
  dateSchema,
  getWeekdayName,
  schedulesSchema,
  toHours,
  type IsoDate,
  type Schedule,
} from "@hourtide/domain";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { z } from "zod";
import { useCompany, useToday } from "../../hooks/companyData";
import { Banner } from "../../ui/Banner";
import { FormDialog } from "../../ui/FormDialog";
import { TextField } from "../../ui/forms/TextField";
import { dayHoursTextSchema } from "../../ui/forms/textSchemas";
import { useZodForm } from "../../ui/forms/useZodForm";
import { listWeekdays } from "../company/companyOptions";

const scheduleFormSchema = z.object({
  fromDate: dateSchema,
  weekdayHundredths: z.array(dayHoursTextSchema.transform((hundredths) => hundredths ?? 0)),
});

interface ScheduleDialogProps {
  title: string;
  fromDate: IsoDate;
  weekdayHundredths: readonly number[];
  /** The schedules that stay in the list beside this one. */
  otherSchedules: readonly Schedule[];
  onSubmit: (schedule: Schedule) => Promise<void>;
  onClose: () => void;
}

export function ScheduleDialog({
  fromDate,
  weekdayHundredths,
  otherSchedules,
  ...dialogProps
}: ScheduleDialogProps): ReactElement {
  const { weekStart } = useCompany();
  const today = useToday();
  const schema = scheduleFormSchema.superRefine((schedule, context) => {
    const [issue] = schedulesSchema.safeParse([...otherSchedules, schedule]).error?.issues ?? [];
    const isListIssue = issue?.path.length === 0;
    if (isListIssue)
      context.addIssue({ code: "custom", path: ["fromDate"], message: issue.message });
  });
  const form = useZodForm(schema, {
    fromDate,
    weekdayHundredths: weekdayHundredths.map((hundredths) =>
      hundredths > 0 ? toHours(hundredths).toString() : "",
    ),
  });
  const { control } = form;
  const enteredDate = useWatch({ control, name: "fromDate" });

  return (
    <FormDialog
      {...dialogProps}
      description="Enter each day's hours, such as 8 or 7:30. A blank day is a day off."
      form={form}
      submitLabel="Save"
    >
      <TextField control={control} name="fromDate" type="date" label="Applies from" />
      <div className="grid grid-cols-[repeat(auto-fit,minmax(4rem,1fr))] gap-2 [&_input]:px-2.5">
        {listWeekdays(weekStart).map((weekday) => (
          <TextField
            key={weekday}
            control={control}
            name={`weekdayHundredths.${weekday}`}
            label={getWeekdayName(weekday).slice(0, 3)}
            inputMode="decimal"
            placeholder="Off"
          />
        ))}
      </div>
      {enteredDate && enteredDate < today && (
        <Banner tone="warning">
          This date has passed. Expected hours and leave day counts since then will follow this
          schedule.
        </Banner>
      )}
    </FormDialog>
  );
}
