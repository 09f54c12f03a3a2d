import { createRoot } from "react-dom/client";
import { enableScreens } from "react-native-screens";
import { App } from "../../mobile/src/App";
import { connectBrowserToEmulators } from "../connectBrowserToEmulators";
import { createBrowserDeviceModules } from "./createBrowserDeviceModules";
import { createLocalPushGateway } from "./createLocalPushGateway";

const MAX_PHONE_WIDTH = 600;

const rootElement = document.getElementById("root");
if (!rootElement) throw new Error("index.html has no #root element.");
const root = createRoot(rootElement);

if (window.innerWidth > MAX_PHONE_WIDTH) {
  // Inside the frame, the window has a phone's dimensions and this module takes the other branch.
  root.render(<iframe className="phone-frame" title="Hourtide" src={window.location.href} />);
} else {
  // Hides inactive tabs, as on a phone, where this is the default.
  enableScreens();
  const connection = connectBrowserToEmulators();
  const pushGateway = createLocalPushGateway(connection, async (question) => confirm(question));
  const device = createBrowserDeviceModules(pushGateway);
  root.render(<App connection={connection} device={device} pushGateway={pushGateway} />);
}
