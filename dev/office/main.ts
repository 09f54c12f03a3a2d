import { startApp } from "../../web/src/startApp";
import { connectBrowserToEmulators } from "../connectBrowserToEmulators";
import { connectOfficeToEmulators } from "../connectOfficeToEmulators";

startApp(() =>
  connectOfficeToEmulators(
    connectBrowserToEmulators(),
    Number(import.meta.env.VITE_FIRESTORE_PORT),
  ),
);
