import {
  applyTimesheetChange,
  formatDateRange,
  indexById,
  RefusalError,
  resolveTimesheet,
  TIMESHEET_EVENT_LABELS,
  TIMESHEET_STATUS_LABELS,
  type OperationReply,
  type ParsedRequest,
  type TimesheetAction,
  type TimesheetResult,
  type TimesheetStatus,
  type TimesheetTarget,
} from "@hourtide/domain";
import { recordAuditEvent } from "../audit/auditLog";
import { authorizeOwner } from "../people/owners";
import { requireActivePeriod } from "../periods/readPeriods";
import {
  runCompanyTransaction,
  type CompanyReader,
  type CompanyTransaction,
} from "../platform/companyStore";
import type { MemberContext } from "../platform/handlers";
import { commitTimesheets } from "./commitTimesheets";
import { loadTargetRecords } from "./loadTargetRecords";
import type { OwnedTimesheet } from "./timesheetFigures";

type BatchRequest = Omit<ParsedRequest<"changeTimesheets">, "action"> & { action: TimesheetAction };

interface Transition extends OwnedTimesheet {
  /** Equals `timesheet.status` if the request was a repeat. */
  previousStatus: TimesheetStatus;
}

/** Returns each target's transition or refusal, in order. */
async function planTransitions(
  reader: CompanyReader,
  { action, comment, targets, asAdministrator }: BatchRequest,
  { actor, clock }: MemberContext,
): Promise<(Transition | RefusalError)[]> {
  const { timesheets, memberships, periods } = await loadTargetRecords(reader, targets);
  const event = {
    action,
    comment,
    actorId: actor.userId,
    actorName: actor.displayName,
    at: clock.now(),
  };

  function planTransition({
    userId,
    periodId,
    seenRevision,
  }: TimesheetTarget): Transition | RefusalError {
    try {
      const { owner, authority } = authorizeOwner(actor, memberships.get(userId), asAdministrator);
      const period = requireActivePeriod(periods.get(periodId));
      const stored = resolveTimesheet(timesheets, userId, period);
      const timesheet = applyTimesheetChange(stored, { ...event, seenRevision }, authority);
      return { owner, timesheet, previousStatus: stored.status };
    } catch (error) {
      if (error instanceof RefusalError) return error;
      throw error;
    }
  }
  return targets.map(planTransition);
}

function auditTransitions(
  store: CompanyTransaction,
  { action, comment }: BatchRequest,
  transitions: Transition[],
  context: MemberContext,
): void {
  const changes = transitions.map(({ owner, timesheet, previousStatus }) => ({
    label: `${owner.displayName}, ${formatDateRange(timesheet)}`,
    before: TIMESHEET_STATUS_LABELS[previousStatus],
    after: TIMESHEET_STATUS_LABELS[timesheet.status],
  }));
  if (!changes[0]) return;
  const periodLabels = new Set(transitions.map(({ timesheet }) => formatDateRange(timesheet)));
  const periodText =
    periodLabels.size === 1 ? [...periodLabels][0] : `${periodLabels.size} periods`;
  const subject =
    changes.length === 1
      ? `the timesheet of ${changes[0].label}`
      : `${changes.length} timesheets for ${periodText}`;
  const summary = `${TIMESHEET_EVENT_LABELS[action]} ${subject}`;
  recordAuditEvent(store, context, { category: "timesheets", summary, reason: comment, changes });
}

export function changeTimesheets(
  request: BatchRequest,
  context: MemberContext,
): Promise<OperationReply<"changeTimesheets">> {
  return runCompanyTransaction(request.companyId, async (store) => {
    const outcomes = await planTransitions(store, request, context);
    const transitions = outcomes
      .filter((outcome): outcome is Transition => !(outcome instanceof RefusalError))
      .filter(({ timesheet, previousStatus }) => timesheet.status !== previousStatus);
    const saved = indexById(
      await commitTimesheets(store, request.action, transitions, context.actor),
    );
    if (request.asAdministrator) auditTransitions(store, request, transitions, context);

    const results = outcomes.map((outcome): TimesheetResult =>
      outcome instanceof RefusalError
        ? { timesheet: null, refusal: outcome.code }
        : { timesheet: saved.get(outcome.timesheet.id) ?? outcome.timesheet, refusal: null },
    );
    return { results };
  });
}

export async function changeTimesheet(
  { userId, periodId, seenRevision, ...request }: ParsedRequest<"changeTimesheet">,
  context: MemberContext,
): Promise<OperationReply<"changeTimesheet">> {
  const { results } = await changeTimesheets(
    { ...request, targets: [{ userId, periodId, seenRevision }] },
    context,
  );
  const [result] = results;
  if (!result?.timesheet) throw new RefusalError(result?.refusal ?? "unexpected");
  return { timesheet: result.timesheet };
}
