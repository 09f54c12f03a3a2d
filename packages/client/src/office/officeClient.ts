import { operationsByCallable } from "@hourtide/domain";
import { getFirestore, type Firestore } from "firebase/firestore/lite";
import { createCallOperation, type CallOperation } from "../callOperation";
import { createClient, type Client } from "../client";
import type { FirebaseConnection } from "../connection";
import { preloadMemberships } from "./preloadMemberships";

interface LiteAccess {
  /** Firestore Lite reads a collection in one request, with no local cache to index it in. */
  liteFirestore: Firestore;
}

export type OfficeConnection = FirebaseConnection & LiteAccess;

export interface OfficeClient extends Client, LiteAccess {
  callOperation: CallOperation;
}

export function createOfficeConnection(connection: FirebaseConnection): OfficeConnection {
  return { ...connection, liteFirestore: getFirestore(connection.auth.app) };
}

export function createOfficeClient(connection: OfficeConnection): OfficeClient {
  const client = createClient(connection);
  client.session.store.subscribe(
    () =>
      void preloadMemberships(
        client.session,
        connection.liteFirestore,
        connection.auth.currentUser,
      ),
  );
  client.session.start();
  return {
    ...client,
    callOperation: createCallOperation(connection, operationsByCallable),
    liteFirestore: connection.liteFirestore,
  };
}
