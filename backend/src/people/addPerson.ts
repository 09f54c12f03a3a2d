import {
  listChanges,
  RefusalError,
  type OperationReply,
  type ParsedRequest,
} from "@hourtide/domain";
import { recordAuditEvent } from "../audit/auditLog";
import { createUser, findUserByEmail } from "../auth/users";
import { runCompanyTransaction } from "../platform/companyStore";
import type { MemberContext } from "../platform/handlers";
import { checkPersonDetails } from "./checkMembership";
import { createMembership } from "./createMembership";
import { describePersonDetails } from "./describePersonDetails";

export function addPerson(
  { companyId, email, details }: ParsedRequest<"addPerson">,
  context: MemberContext,
): Promise<OperationReply<"addPerson">> {
  return runCompanyTransaction(companyId, async (store) => {
    const [company, existingUser] = await Promise.all([
      store.getCompany(),
      findUserByEmail(email, store.transaction),
    ]);
    if (existingUser && (await store.find("memberships", existingUser.id)))
      throw new RefusalError("already-member");
    await checkPersonDetails(store, undefined, details);
    const displayFields = { Email: email, ...(await describePersonDetails(store, details)) };

    const user = existingUser ?? createUser(store.transaction, email, details.displayName);
    store.save("memberships", createMembership(company, user, details, context.clock));
    recordAuditEvent(store, context, {
      category: "people",
      summary: `Added ${details.displayName}`,
      changes: listChanges(undefined, displayFields),
    });
    return { userId: user.id };
  });
}
