import {
  listChanges,
  RefusalError,
  type OperationReply,
  type ParsedRequest,
} from "@hourtide/domain";
import { runCompanyTransaction } from "../platform/companyStore";
import type { MemberContext } from "../platform/handlers";
import { mergeEdit } from "../platform/mergeEdit";
import { describeHoliday } from "./describeRecords";
import { recordCatalogChange } from "./recordCatalogChange";

export function saveHoliday(
  { companyId, holiday: edited, seen }: ParsedRequest<"saveHoliday">,
  context: MemberContext,
): Promise<OperationReply<"saveHoliday">> {
  return runCompanyTransaction(companyId, async (store) => {
    const before = await store.find("companyHolidays", edited.id);
    const holiday = mergeEdit(before, edited, seen);
    const holidaysOnDate = await store.list("companyHolidays", (query) =>
      query.where("date", "==", holiday.date),
    );
    if (holiday.active && holidaysOnDate.some(({ id, active }) => active && id !== holiday.id)) {
      throw new RefusalError("holiday-date-taken");
    }

    store.save("companyHolidays", holiday);
    const changes = listChanges(before && describeHoliday(before), describeHoliday(holiday));
    recordCatalogChange(store, context, `holiday ${holiday.name}`, changes, !before);
    return {};
  });
}
