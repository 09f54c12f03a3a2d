import { clearAllMockStorages } from "@react-native-async-storage/async-storage/jest";
import { configure, render, screen, userEvent } from "@testing-library/react-native";
import { deleteApp } from "firebase/app";
import { connectToEmulators } from "../../../test/support/connectToEmulators";
import { App } from "../../src/App";
import { createAuthPersistence } from "../../src/createAuthPersistence";
import { nativeDeviceModules } from "../../src/device/native/nativeDeviceModules";
import { getAppServices } from "../../src/store/appServices";
import { TAB_ROLE } from "../../src/ui";

export const { createTestCompany, waitForTwoStepCode } = globalThis.testSupport;

configure({ asyncUtilTimeout: 45_000 });
// As in the browser tests, CI retries once and prints the first failure.
jest.retryTimes(process.env.CI ? 1 : 0, { logErrorsBeforeRetry: true });

let connection;

/** Renders the app with the production device modules, against the emulators. */
export function launchApp() {
  connection = connectToEmulators({
    ports: globalThis.testSupport.ports,
    persistence: createAuthPersistence(),
  });
  render(<App connection={connection} device={nativeDeviceModules} />);
}

export async function pressControl(role, name) {
  await userEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export function pressTab(name) {
  return pressControl(TAB_ROLE, name);
}

export async function fillField(label, text) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

export async function signIn({ email, password }) {
  await fillField("Email", email);
  await fillField("Password", password);
  await pressControl("button", "Sign in");
}

beforeEach(() => {
  jest.spyOn(console, "error").mockImplementation(() => undefined);
});

afterEach(async () => {
  await getAppServices(connection).client.session.signOut();
  await deleteApp(connection.auth.app);
  clearAllMockStorages();
  // Server data can arrive between two awaited queries, which React reports as a missing act().
  const errors = console.error.mock.calls.filter(([message]) => !/act\(/.test(message));
  console.error.mockRestore();
  expect(errors).toEqual([]);
});
