import { connectAdminToEmulators } from "../../dev/stack/connectAdminToEmulators";
import { ports } from "./environment";

/** The default Admin app of this test process. Backend code that a test imports uses it too. */
export const admin = connectAdminToEmulators(ports);
