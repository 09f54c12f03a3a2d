import { connectToFirebase, createClient } from "@hourtide/client";
import { createAuthPersistence } from "../src/createAuthPersistence";

const SETTINGS = {
  FIREBASE_API_KEY: "demo-key",
  FIREBASE_PROJECT_ID: "demo-project",
  FIREBASE_FUNCTIONS_REGION: "europe-west1",
};

test("the production connection calls functions at their region's address", async () => {
  globalThis.fetch = jest.fn(async () => Response.json({ result: {} }));
  const client = createClient(connectToFirebase(SETTINGS, createAuthPersistence()));

  await client.session.requestPasswordReset("emma@example.com");

  expect(fetch).toHaveBeenCalledWith(
    "https://europe-west1-demo-project.cloudfunctions.net/auth",
    expect.anything(),
  );
});
