import { listChanges, type OperationReply, type ParsedRequest } from "@hourtide/domain";
import { runCompanyTransaction } from "../platform/companyStore";
import type { MemberContext } from "../platform/handlers";
import { mergeEdit } from "../platform/mergeEdit";
import { checkNameUnique } from "./checkNameUnique";
import { describeNamedRecord } from "./describeRecords";
import { recordCatalogChange } from "./recordCatalogChange";

export function saveProject(
  { companyId, project: edited, seen }: ParsedRequest<"saveProject">,
  context: MemberContext,
): Promise<OperationReply<"saveProject">> {
  return runCompanyTransaction(companyId, async (store) => {
    const before = await store.find("projects", edited.id);
    const project = mergeEdit(before, edited, seen);
    const account = await store.get("accounts", project.accountId, "no-such-account");
    const previousAccount = before ? await store.get("accounts", before.accountId) : account;
    const accountProjects = await store.list("projects", (query) =>
      query.where("accountId", "==", account.id),
    );
    checkNameUnique(project, accountProjects);

    store.save("projects", project);
    const changes = listChanges(
      before && { ...describeNamedRecord(before), Account: previousAccount.name },
      { ...describeNamedRecord(project), Account: account.name },
    );
    recordCatalogChange(store, context, `project ${project.name}`, changes, !before);
    return {};
  });
}
