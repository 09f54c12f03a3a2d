import { disableNetwork, enableNetwork, terminate, type Firestore } from "firebase/firestore";

/** Holds the Firestore instance of the current sign-in. */
export interface Database {
  getFirestore: () => Firestore;
  /** Restarts the SDK's streams. On React Native it does not detect the network's return. */
  reconnect: () => void;
  /** Discards the SDK's cache and unsent writes, which would otherwise outlive sign-out. */
  terminate: () => Promise<void>;
}

export function createDatabase(createFirestore: () => Firestore): Database {
  let firestore: Firestore | null = null;
  return {
    getFirestore: () => (firestore ??= createFirestore()),
    reconnect() {
      if (!firestore) return;
      // The SDK runs calls in order. Awaiting the first would let a read start while it is offline.
      void Promise.allSettled([disableNetwork(firestore), enableNetwork(firestore)]);
    },
    async terminate() {
      const previousFirestore = firestore;
      firestore = null;
      if (previousFirestore) await terminate(previousFirestore);
    },
  };
}
