import { authOperations, staffOperations } from "@hourtide/domain";
import { createCallOperation, type CallOperation } from "./callOperation";
import type { FirebaseConnection } from "./connection";
import { createDatabase, type Database } from "./database";
import { createSession, type Session } from "./session/session";

export interface Client {
  /** Leaves out the back office's operations, so that a phone never builds their schemas. */
  callOperation: CallOperation<keyof typeof authOperations | keyof typeof staffOperations>;
  session: Session;
  database: Database;
}

/** Call once for each connection. The session stays "starting" until `session.start`. */
export function createClient(connection: FirebaseConnection): Client {
  const database = createDatabase(connection.createFirestore);
  const callOperation = createCallOperation(connection, {
    auth: authOperations,
    staff: staffOperations,
  });
  return {
    callOperation,
    database,
    session: createSession(connection.auth, database, callOperation),
  };
}
