import {
  RefusalError,
  RESEND_DELAY_MILLISECONDS,
  type authOperations,
  type Credentials,
  type Membership,
  type SessionClaims,
} from "@hourtide/domain";
import {
  onAuthStateChanged,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
  type Auth,
  type User,
} from "firebase/auth";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { CallOperation } from "../callOperation";
import type { Database } from "../database";
import { runRequest } from "../runRequest";
import {
  fetchAccess,
  getSignInRefusal,
  readClaims,
  watchAccess,
  type SignInRefusal,
} from "./memberships";

export type SessionState =
  | { status: "starting" }
  /** `notice` says why the session ended, unless the user ended it. */
  | { status: "signed-out"; notice: SignInRefusal | null }
  /** `resendAt` is on the device clock. */
  | { status: "two-step"; email: string; challengeId: string; resendAt: number }
  /** `memberships` includes ended ones, and is null until the server has answered. */
  | { status: "signed-in"; userId: string; memberships: Membership[] | null };

/** Every action rejects with a RefusalError. */
export interface Session {
  store: StoreApi<SessionState>;
  /** Begins to observe Firebase Auth, for the life of the process. A second call has no effect. */
  start: () => void;
  signIn: (credentials: Credentials) => Promise<void>;
  verifyCode: (code: string) => Promise<void>;
  resendCode: () => Promise<void>;
  /** Also abandons a two-step challenge. Needs no connection. */
  signOut: () => Promise<void>;
  requestPasswordReset: (email: string) => Promise<void>;
  /** Keeps the user signed in across `requestToken`, which ends the current token's access. */
  replaceToken: (requestToken: () => Promise<{ token: string }>) => Promise<void>;
  getClaims: () => Promise<SessionClaims>;
}

export function createSession(
  auth: Auth,
  database: Database,
  callOperation: CallOperation<keyof typeof authOperations>,
): Session {
  const store = createStore<SessionState>(() => ({ status: "starting" }));
  let stopWatchingAccess: (() => void) | undefined;
  let runningTransitionCount = 0;
  let hasStarted = false;

  /** Auth events that `transition` causes are ignored, because it sets the state itself. */
  async function runTransition(transition: () => Promise<void>): Promise<void> {
    runningTransitionCount += 1;
    try {
      await transition();
    } finally {
      runningTransitionCount -= 1;
    }
  }

  function beginSession(user: User, memberships: Membership[] | null): void {
    stopWatchingAccess?.();
    stopWatchingAccess = watchAccess(database, user, (access) => {
      const refusal = getSignInRefusal(access);
      if (refusal) void endSession(refusal);
      else store.setState({ memberships: access.memberships });
    });
    store.setState({ status: "signed-in", userId: user.uid, memberships }, true);
  }

  async function releaseCredentials(): Promise<void> {
    stopWatchingAccess?.();
    await runRequest(() => Promise.all([database.terminate(), signOut(auth)]));
  }

  function endSession(notice: SignInRefusal | null): Promise<void> {
    store.setState({ status: "signed-out", notice }, true);
    return runTransition(releaseCredentials);
  }

  function getChallenge(): Extract<SessionState, { status: "two-step" }> {
    const state = store.getState();
    if (state.status !== "two-step") throw new RefusalError("challenge-expired");
    return state;
  }

  function getCurrentUser(): User {
    if (!auth.currentUser) throw new RefusalError("session-expired");
    return auth.currentUser;
  }

  async function signIn({ email, password }: Credentials): Promise<void> {
    const { user } = await runRequest(() => signInWithEmailAndPassword(auth, email, password));
    const access = await fetchAccess(database, user).catch(async (error: unknown) => {
      await releaseCredentials();
      throw error;
    });
    if (getSignInRefusal(access) !== "two-step-required") {
      beginSession(user, access.memberships);
      return;
    }
    await releaseCredentials();
    const { challengeId } = await callOperation("startTwoStep", { email, password });
    const resendAt = Date.now() + RESEND_DELAY_MILLISECONDS;
    store.setState({ status: "two-step", email, challengeId, resendAt }, true);
  }

  async function verifyCode(code: string): Promise<void> {
    const { challengeId } = getChallenge();
    const { token } = await callOperation("verifyTwoStepCode", { challengeId, code });
    const { user } = await runRequest(() => signInWithCustomToken(auth, token));
    beginSession(user, null);
  }

  async function resendCode(): Promise<void> {
    const challenge = getChallenge();
    await callOperation("resendTwoStepCode", { challengeId: challenge.challengeId });
    if (store.getState() === challenge) {
      store.setState({ resendAt: Date.now() + RESEND_DELAY_MILLISECONDS });
    }
  }

  async function replaceToken(requestToken: () => Promise<{ token: string }>): Promise<void> {
    // The changed membership can arrive before the new token, and would end the session.
    stopWatchingAccess?.();
    try {
      const { token } = await requestToken();
      await runRequest(() => signInWithCustomToken(auth, token));
    } finally {
      const state = store.getState();
      if (state.status === "signed-in") beginSession(getCurrentUser(), state.memberships);
    }
  }

  /** Handles a restored sign-in, a revoked one, and a change in another browser tab. */
  function handleAuthChange(user: User | null): void {
    const state = store.getState();
    if (runningTransitionCount > 0 && state.status !== "starting") return;
    const wasSignedIn = state.status === "signed-in";
    if (wasSignedIn && state.userId === user?.uid) return;
    if (wasSignedIn) {
      store.setState({ status: "signed-out", notice: "session-expired" }, true);
      stopWatchingAccess?.();
      void database.terminate();
    }
    if (user) beginSession(user, null);
    else if (state.status === "starting") store.setState({ status: "signed-out", notice: null });
  }

  return {
    store,
    start() {
      if (!hasStarted) onAuthStateChanged(auth, handleAuthChange);
      hasStarted = true;
    },
    signIn: (credentials) => runTransition(() => signIn(credentials)),
    verifyCode: (code) => runTransition(() => verifyCode(code)),
    resendCode,
    signOut: () => endSession(null),
    async requestPasswordReset(email) {
      await callOperation("requestPasswordReset", { email });
    },
    replaceToken,
    getClaims: async () => readClaims(getCurrentUser()),
  };
}
