import { screen, waitFor } from "@testing-library/react-native";
import { createTestCompany, launchApp, pressControl, signIn } from "./support/launchApp";

/** Sync and the minute's change also render, so a single tick could coincide with one of them. */
const SAMPLED_TICK_COUNT = 5;

beforeEach(async () => {
  const company = await createTestCompany();
  await company.addEntry(company.employee);
  launchApp();
  await signIn(company.employee);
  await pressControl("button", "Start Website, Acme");
  await screen.findByRole("timer");
});

function listHostElements() {
  return screen.UNSAFE_root.findAll(({ type }) => typeof type === "string");
}

/** Returns the roles of the elements that the next tick renders, which gives each new props. */
async function observeTick() {
  const counter = screen.getByRole("timer");
  const counterText = counter.props.children;
  const previousProps = new Set(listHostElements().map(({ props }) => props));
  await waitFor(() => expect(counter.props.children).not.toBe(counterText));
  return listHostElements()
    .filter(({ props }) => !previousProps.has(props))
    .map(({ props }) => props.role);
}

async function sampleTicks() {
  const samples = [];
  while (samples.length < SAMPLED_TICK_COUNT) samples.push(await observeTick());
  return samples;
}

test("on Today, a tick renders only the counter", async () => {
  expect(await sampleTicks()).toContainEqual(["timer"]);
});

test("on the timer's screen, a tick renders only the counter", async () => {
  await pressControl("button", "Timer, running");
  await screen.findByText("Running");

  expect(await sampleTicks()).toContainEqual(["timer"]);
});
