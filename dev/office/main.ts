import { startApp } from "../../web/src/startApp";
import { connectBrowserToEmulators } from "../connectBrowserToEmulators";

startApp(connectBrowserToEmulators);
