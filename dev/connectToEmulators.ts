import type { FirebaseConnection } from "@hourtide/client";
import { initializeApp } from "firebase/app";
import {
  connectAuthEmulator,
  initializeAuth,
  inMemoryPersistence,
  type Persistence,
} from "firebase/auth";
import { connectFirestoreEmulator, initializeFirestore } from "firebase/firestore";
import { connectFunctionsEmulator, getFunctions } from "firebase/functions";
import { API_KEY, LOOPBACK_HOST, PROJECT_ID, type EmulatorPorts } from "./addresses";

export interface EmulatorConnectionOptions {
  ports: EmulatorPorts;
  host?: string;
  /** Where the session is stored. By default it ends with the process. */
  persistence?: Persistence;
  /** Distinguishes several connections in one process. */
  appName?: string;
}

export function connectToEmulators({
  ports,
  host = LOOPBACK_HOST,
  persistence = inMemoryPersistence,
  appName,
}: EmulatorConnectionOptions): FirebaseConnection {
  const app = initializeApp({ projectId: PROJECT_ID, apiKey: API_KEY }, appName);
  const auth = initializeAuth(app, { persistence });
  connectAuthEmulator(auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  const functions = getFunctions(app);
  connectFunctionsEmulator(functions, host, ports.functions);
  return {
    auth,
    functions,
    createFirestore: () => {
      const firestore = initializeFirestore(app, {});
      connectFirestoreEmulator(firestore, host, ports.firestore);
      return firestore;
    },
  };
}
