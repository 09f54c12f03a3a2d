// Installs crypto.getRandomValues, which uuid needs and Hermes lacks.
import "react-native-get-random-values";
import { FIREBASE_API_KEY, FIREBASE_FUNCTIONS_REGION, FIREBASE_PROJECT_ID } from "@env";
import { connectToFirebase } from "@hourtide/client";
import { createAuthPersistence } from "./src/createAuthPersistence";
import { nativeDeviceModules } from "./src/device/native/nativeDeviceModules";
import { registerApp } from "./src/registerApp";

registerApp({
  connection: connectToFirebase(
    { FIREBASE_API_KEY, FIREBASE_PROJECT_ID, FIREBASE_FUNCTIONS_REGION },
    createAuthPersistence(),
  ),
  device: nativeDeviceModules,
});
