import { zodResolver } from "@hookform/resolvers/zod";
import {
  addDays,
  compareText,
  createLeaveFormSchema,
  listDates,
  type IsoDate,
  type LeaveFormValues,
  type LeaveType,
  type WorkCalendar,
} from "@hourtide/domain";
import { useState } from "react";
import { useForm, useWatch, type UseFormReturn } from "react-hook-form";
import { createId, useRecords, useToday } from "../../store";
import { useActiveMembers, useOwnMember, type Member } from "../team/useMember";
import { useLeavePreview, type LeavePreview } from "./useLeavePreview";

const WORKING_DAY_SEARCH_DAY_COUNT = 14;

interface LeaveForm {
  form: UseFormReturn<LeaveFormValues>;
  /** Constant for the life of the form, which makes a retry harmless. */
  requestId: string;
  /** Those whom the request can be for. */
  people: Member[];
  leaveTypes: LeaveType[];
  /** Undefined until a team member is chosen. */
  owner: Member | undefined;
  preview: LeavePreview;
}

const EMPTY_PREVIEW: LeavePreview = {
  days: null,
  balances: [],
  warnings: { data: [], error: null },
};

function findNextWorkingDay({ isWorkingDay }: WorkCalendar, today: IsoDate): IsoDate {
  const dates = listDates({
    startDate: today,
    endDate: addDays(today, WORKING_DAY_SEARCH_DAY_COUNT),
  });
  return dates.find((date) => isWorkingDay(date)) ?? today;
}

/** The type with the largest allowance comes first, and is the form's default. */
function compareLeaveTypes(first: LeaveType, second: LeaveType): number {
  return (
    (second.allowance?.daysPerYear ?? 0) - (first.allowance?.daysPerYear ?? 0) ||
    compareText(first.name, second.name)
  );
}

/** With `forTeamMember`, nobody is chosen at first. Otherwise the request starts as the user's own. */
export function useLeaveForm(forTeamMember: boolean): LeaveForm {
  const today = useToday();
  const ownMember = useOwnMember();
  const teamMembers = useActiveMembers() ?? [];
  const people = forTeamMember ? teamMembers : [ownMember, ...teamMembers];
  const leaveTypes = useRecords("leaveTypes")
    .filter(({ active }) => active)
    .sort(compareLeaveTypes);
  const [requestId] = useState(createId);
  const [defaultDate] = useState(() => findNextWorkingDay(ownMember.calendar, today));

  function findPerson(userId: string): Member | undefined {
    return people.find((person) => person.userId === userId);
  }

  function isWorkingDay(userId: string, date: IsoDate): boolean {
    return (findPerson(userId) ?? ownMember).calendar.isWorkingDay(date);
  }

  const form = useForm<LeaveFormValues>({
    resolver: zodResolver(createLeaveFormSchema(isWorkingDay)),
    defaultValues: {
      userId: forTeamMember ? "" : ownMember.userId,
      leaveTypeId: leaveTypes[0]?.id ?? "",
      startDate: defaultDate,
      endDate: defaultDate,
      startHalf: false,
      endHalf: false,
      note: "",
      approve: false,
    },
  });
  const [userId, leaveTypeId, startDate, endDate, startHalf, endHalf] = useWatch({
    control: form.control,
    name: ["userId", "leaveTypeId", "startDate", "endDate", "startHalf", "endHalf"],
  });
  const owner = findPerson(userId);
  const draft = { requestId, leaveTypeId, startDate, endDate, startHalf, endHalf };
  const preview = useLeavePreview(owner ?? ownMember, draft);

  return { form, requestId, people, leaveTypes, owner, preview: owner ? preview : EMPTY_PREVIEW };
}
