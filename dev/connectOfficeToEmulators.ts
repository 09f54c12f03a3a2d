import type { FirebaseConnection } from "@hourtide/client";
import { createOfficeConnection, type OfficeConnection } from "@hourtide/client/office";
import { connectFirestoreEmulator } from "firebase/firestore/lite";
import { LOOPBACK_HOST } from "./addresses";

/** `connection` is already bound to the emulators. */
export function connectOfficeToEmulators(
  connection: FirebaseConnection,
  firestorePort: number,
): OfficeConnection {
  const officeConnection = createOfficeConnection(connection);
  connectFirestoreEmulator(officeConnection.liteFirestore, LOOPBACK_HOST, firestorePort);
  return officeConnection;
}
