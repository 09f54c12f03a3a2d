import type { Client, Session } from "@hourtide/client";
import { leaveRequestSchema, timesheetSchema, type Membership } from "@hourtide/domain";
import {
  selectActiveMemberships,
  selectQueueSummary,
  type QueueSummary,
  type SyncActions,
} from "@hourtide/sync";
import { useCallback } from "react";
import { z } from "zod";
import { useShallow } from "zustand/react/shallow";
import type { AppSession } from "./sessionStore";
import { useEngine, useStoreContext, useSyncState } from "./storeContext";

const replyRecordsSchema = z.object({
  timesheet: timesheetSchema.optional(),
  leaveRequest: leaveRequestSchema.optional(),
});

export function useSession(): AppSession {
  return useStoreContext().session;
}

export function useClient(): Client {
  return useStoreContext().client;
}

export function useSessionActions(): Session {
  return useClient().session;
}

/** The user's active memberships, or null until they are first known. */
export function useMemberships(): Membership[] | null {
  return useSyncState(useShallow((state) => state.memberships && selectActiveMemberships(state)));
}

/** Null while signed out, or while no company is chosen. */
export function useActiveMembership(): Membership | null {
  return useStoreContext().activeMembership;
}

/** For components that are mounted only inside a company. */
export function useMembership(): Membership {
  const membership = useActiveMembership();
  if (!membership) throw new Error("useMembership requires an active company.");
  return membership;
}

export function useActions(): SyncActions {
  return useEngine().actions;
}

export function useQueueSummary(): QueueSummary {
  return useSyncState(useShallow(selectQueueSummary));
}

/** Like `client.callOperation`, but also applies the reply to the local copy. */
export function useCallOperation(): Client["callOperation"] {
  const client = useClient();
  const engine = useEngine();
  return useCallback<Client["callOperation"]>(
    async (name, request) => {
      const reply = await client.callOperation(name, request);
      if ("companyId" in request) {
        // The server has stored the change, so the confirmation does not wait for the device's disk.
        void engine.applyReply(request.companyId, replyRecordsSchema.parse(reply));
      }
      return reply;
    },
    [client, engine],
  );
}
