import { acquireTestStack } from "../../dev/stack/testStack";
import { portBase } from "./environment";

export default async function setUpStack() {
  const stack = await acquireTestStack(portBase);
  return stack.stop;
}
