import type { FirebaseConnection } from "@hourtide/client";
import { browserLocalPersistence } from "firebase/auth";
import { connectToEmulators } from "./connectToEmulators";

/** Connects to the ports that the stack passed to Vite. */
export function connectBrowserToEmulators(): FirebaseConnection {
  return connectToEmulators({
    ports: {
      auth: Number(import.meta.env.VITE_AUTH_PORT),
      firestore: Number(import.meta.env.VITE_FIRESTORE_PORT),
      functions: Number(import.meta.env.VITE_FUNCTIONS_PORT),
    },
    persistence: browserLocalPersistence,
  });
}
