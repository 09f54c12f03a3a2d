import { APP_NAMES, serveAppBuild } from "../../../dev/stack/apps";
import { acquireTestStack } from "../../../dev/stack/testStack";
import { portBase } from "../environment";

export default async function setUpStackAndApps() {
  const stack = await acquireTestStack(portBase);
  const apps = await Promise.all(APP_NAMES.map((appName) => serveAppBuild(appName, portBase)));
  return () => Promise.all([stack, ...apps].map((service) => service.stop()));
}
