import type { Membership, NotificationKind, Timesheet, TimesheetAction } from "@hourtide/domain";
import { notifyMembers } from "../notifications/notify";
import { loadApprovers } from "../people/owners";
import type { CompanyReader, CompanyTransaction } from "../platform/companyStore";
import { saveTimesheet } from "./saveTimesheet";
import { loadPayrollFigures, loadTotalHundredths, type OwnedTimesheet } from "./timesheetFigures";

const OWNER_NOTIFICATION_KINDS: Partial<Record<TimesheetAction, NotificationKind>> = {
  submit: "timesheet_submitted",
  approve: "timesheet_approved",
  reject: "timesheet_rejected",
  reopen: "timesheet_reopened",
};

interface PreparedTimesheet extends OwnedTimesheet {
  /** The members to ask for a decision. */
  approvers?: Membership[];
}

async function prepareSubmission(
  reader: CompanyReader,
  { owner, timesheet }: OwnedTimesheet,
): Promise<PreparedTimesheet> {
  const [totalHundredths, approvers] = await Promise.all([
    loadTotalHundredths(reader, timesheet),
    loadApprovers(reader, owner),
  ]);
  return { owner, approvers, timesheet: { ...timesheet, totalHundredths } };
}

async function prepareLocks(
  reader: CompanyReader,
  items: OwnedTimesheet[],
): Promise<PreparedTimesheet[]> {
  const firstFigures = await loadPayrollFigures(
    reader,
    items.filter(({ timesheet }) => !timesheet.lockedFigures),
  );
  return items.map(({ owner, timesheet }) => ({
    owner,
    timesheet: {
      ...timesheet,
      lockedFigures: firstFigures.get(timesheet.id) ?? timesheet.lockedFigures,
    },
  }));
}

async function prepareTimesheets(
  reader: CompanyReader,
  action: TimesheetAction,
  items: OwnedTimesheet[],
): Promise<PreparedTimesheet[]> {
  if (action === "submit") return Promise.all(items.map((item) => prepareSubmission(reader, item)));
  return action === "lock" ? prepareLocks(reader, items) : items;
}

/** Adds the figures that `action` records to new revisions, saves them and sends notifications. */
export async function commitTimesheets(
  store: CompanyTransaction,
  action: TimesheetAction,
  items: OwnedTimesheet[],
  actor: Membership,
): Promise<Timesheet[]> {
  const prepared = await prepareTimesheets(store, action, items);
  const ownerKind = OWNER_NOTIFICATION_KINDS[action];
  for (const { owner, timesheet, approvers = [] } of prepared) {
    saveTimesheet(store, timesheet);
    const subject = {
      targetType: "timesheet",
      target: timesheet,
      owner,
      actor,
      comment: timesheet.lastEvent?.comment,
    } as const;
    notifyMembers(store, approvers, { ...subject, kind: "approval_needed" });
    if (ownerKind) notifyMembers(store, [owner], { ...subject, kind: ownerKind });
  }
  return prepared.map(({ timesheet }) => timesheet);
}
