import { createOfficeClient } from "@hourtide/client/office";
import { connectOfficeToEmulators } from "../../dev/connectOfficeToEmulators";
import { ports } from "../support";
import { openTestClient } from "./openTestPhone";

/** Returns the back office's client, signed in. */
export async function openOfficeClient({ email, password }) {
  const { client } = await openTestClient((connection) =>
    createOfficeClient(connectOfficeToEmulators(connection, ports.firestore)),
  );
  await client.session.signIn({ email, password });
  return client;
}
