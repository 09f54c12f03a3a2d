import { initializeApp } from "firebase-admin/app";
import { getAuth, type Auth } from "firebase-admin/auth";
import { getFirestore, type Firestore } from "firebase-admin/firestore";
import { LOOPBACK_HOST, PROJECT_ID, type EmulatorPorts } from "../addresses";

export interface AdminConnection {
  auth: Auth;
  firestore: Firestore;
}

/** The variables that point the Admin SDK of any process at the emulators. */
export function getAdminEnvironment(ports: EmulatorPorts): Record<string, string> {
  return {
    GCLOUD_PROJECT: PROJECT_ID,
    METADATA_SERVER_DETECTION: "none",
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}`,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`,
  };
}

/** Initializes the default Admin app of this process. It bypasses the security rules. */
export function connectAdminToEmulators(ports: EmulatorPorts): AdminConnection {
  Object.assign(process.env, getAdminEnvironment(ports));
  const app = initializeApp();
  return { auth: getAuth(app), firestore: getFirestore(app) };
}
