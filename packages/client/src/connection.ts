import { initializeApp } from "firebase/app";
import { initializeAuth, type Auth, type Persistence } from "firebase/auth";
import { getFirestore, type Firestore } from "firebase/firestore";
import { getFunctions, type Functions } from "firebase/functions";

export interface FirebaseConnection {
  auth: Auth;
  functions: Functions;
  /** A factory, because the instance is terminated at each sign-out. */
  createFirestore: () => Firestore;
}

/**
 * Reads FIREBASE_API_KEY, FIREBASE_PROJECT_ID and FIREBASE_FUNCTIONS_REGION from `settings`, each
 * preceded by `namePrefix`.
 * @throws Error that names the first missing setting.
 */
export function connectToFirebase(
  settings: Record<string, unknown>,
  persistence: Persistence,
  namePrefix = "",
): FirebaseConnection {
  function requireSetting(name: string): string {
    const value = settings[namePrefix + name];
    if (typeof value === "string" && value.trim()) return value.trim();
    throw new Error(`The setting ${namePrefix}${name} is missing. See docs/going-live.md.`);
  }

  const apiKey = requireSetting("FIREBASE_API_KEY");
  const projectId = requireSetting("FIREBASE_PROJECT_ID");
  const region = requireSetting("FIREBASE_FUNCTIONS_REGION");
  const app = initializeApp({ apiKey, projectId });
  return {
    auth: initializeAuth(app, { persistence }),
    // The SDK recognises a region by `new URL(region)` throwing, which React Native's never does.
    functions: getFunctions(app, `https://${region}-${projectId}.cloudfunctions.net`),
    createFirestore: () => getFirestore(app),
  };
}
