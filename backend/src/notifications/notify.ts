import type { AppNotification, DateRange, Membership } from "@hourtide/domain";
import { FieldValue } from "firebase-admin/firestore";
import type { CompanyTransaction } from "../platform/companyStore";

export interface NotificationInput extends Pick<AppNotification, "kind" | "targetType"> {
  target: DateRange & { id: string };
  owner: Membership;
  /** Null for the scheduled reminder. */
  actor: Membership | null;
  comment?: string | null;
}

export function saveNotification(
  store: CompanyTransaction,
  id: string,
  recipient: Membership,
  input: NotificationInput,
): void {
  store.save("notifications", {
    id,
    userId: recipient.userId,
    companyId: store.companyId,
    kind: input.kind,
    targetType: input.targetType,
    targetId: input.target.id,
    startDate: input.target.startDate,
    endDate: input.target.endDate,
    actorName: input.actor?.displayName ?? null,
    ownerName: input.owner.displayName,
    comment: input.comment ?? null,
    read: false,
    createdAt: FieldValue.serverTimestamp(),
  });
}

/** Notifies each active recipient other than the actor. */
export function notifyMembers(
  store: CompanyTransaction,
  recipients: readonly Membership[],
  input: NotificationInput,
): void {
  for (const recipient of recipients) {
    if (!recipient.active || recipient.userId === input.actor?.userId) continue;
    saveNotification(store, store.getCollection("notifications").doc().id, recipient, input);
  }
}
