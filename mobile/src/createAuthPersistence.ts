import { createAsyncStorage, type AsyncStorage } from "@react-native-async-storage/async-storage";
import { getReactNativePersistence, type Persistence } from "firebase/auth";

declare module "firebase/auth" {
  // The SDK's React Native build exports this function, but its published types omit it.
  export function getReactNativePersistence(storage: AsyncStorage): Persistence;
}

export function createAuthPersistence(): Persistence {
  return getReactNativePersistence(createAsyncStorage("hourtide-auth"));
}
