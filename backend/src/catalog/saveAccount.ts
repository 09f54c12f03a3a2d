import { listChanges, type OperationReply, type ParsedRequest } from "@hourtide/domain";
import { runCompanyTransaction } from "../platform/companyStore";
import type { MemberContext } from "../platform/handlers";
import { mergeEdit } from "../platform/mergeEdit";
import { checkNameUnique } from "./checkNameUnique";
import { describeNamedRecord } from "./describeRecords";
import { recordCatalogChange } from "./recordCatalogChange";

export function saveAccount(
  { companyId, account: edited, seen }: ParsedRequest<"saveAccount">,
  context: MemberContext,
): Promise<OperationReply<"saveAccount">> {
  return runCompanyTransaction(companyId, async (store) => {
    const before = await store.find("accounts", edited.id);
    const account = mergeEdit(before, edited, seen);
    checkNameUnique(account, await store.list("accounts"));

    store.save("accounts", account);
    const changes = listChanges(
      before && describeNamedRecord(before),
      describeNamedRecord(account),
    );
    recordCatalogChange(store, context, `account ${account.name}`, changes, !before);
    return {};
  });
}
