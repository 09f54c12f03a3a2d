import { inMemoryPersistence } from "firebase/auth";
import { expect, test } from "vitest";
import { connectToFirebase } from "./connection";

const SETTINGS = {
  VITE_FIREBASE_API_KEY: "demo-key",
  VITE_FIREBASE_PROJECT_ID: "demo-project",
  VITE_FIREBASE_FUNCTIONS_REGION: "europe-west1",
};

test.each(Object.keys(SETTINGS))("a blank %s is named in the error", (name) => {
  const settings = { ...SETTINGS, [name]: " " };
  expect(() => connectToFirebase(settings, inMemoryPersistence, "VITE_")).toThrow(name);
});
