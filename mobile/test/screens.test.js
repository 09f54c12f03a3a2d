import { screen } from "@testing-library/react-native";
import { renderScreenLayout } from "../src/navigation/renderScreenLayout";
import {
  createTestCompany,
  fillField,
  launchApp,
  pressControl,
  pressTab,
  signIn,
  waitForTwoStepCode,
} from "./support/launchApp";

// Every navigator passes each screen that it renders through this function.
jest.mock("../src/navigation/renderScreenLayout", () => {
  const actual = jest.requireActual("../src/navigation/renderScreenLayout");
  return { renderScreenLayout: jest.fn(actual.renderScreenLayout) };
});

/** Collects the names of the routes that navigators declare, and of those that they mount. */
function trackRoutes() {
  const declaredNames = new Set();
  const visitedNames = new Set();
  const renderLayout = renderScreenLayout.getMockImplementation();

  function RouteRecorder(props) {
    props.navigation.getState().routeNames.forEach((name) => declaredNames.add(name));
    visitedNames.add(props.route.name);
    return renderLayout(props);
  }
  renderScreenLayout.mockImplementation((props) => <RouteRecorder {...props} />);

  return { declaredNames, visitedNames };
}

/** Opens a screen, waits for its content, runs `visitChildren` on it, and goes back. */
async function visitScreen(buttonName, expectedText, visitChildren) {
  await pressControl("button", buttonName);
  await screen.findByRole("button", { name: /^Back/ });
  await screen.findAllByText(expectedText);
  await visitChildren?.();
  await pressControl("button", /^Back/);
}

async function visitEmployeeScreens() {
  await screen.findByText("Today's hours");
  await visitScreen("Timer", "Website");

  await pressTab("Timesheet");
  await screen.findByRole("button", { name: "Submit" });

  await pressTab("Time off");
  await visitScreen(/^Annual leave: /, "Entitled");
  await visitScreen(/Unpaid leave/, "Requested");

  await visitScreen("Notifications, 1 unread", "Timesheet rejected", () =>
    visitScreen(/Timesheet rejected/, "Rejected", () => visitScreen("History", "Submitted")),
  );

  await pressTab("More");
  await visitScreen(/^Reports/, "Website");
  await visitScreen(/^Holidays/, "Founders' Day");
}

async function visitSupervisorScreens() {
  await pressTab(/^Team/);
  await visitScreen(/^Whole team/, "Tara Teale");
  await pressTab(/^Leave/);
  await visitScreen(/^Team calendar/, "Team calendar");

  await pressTab("More");
  await visitScreen(/^Time off/, "New request");
}

/** Returns an employee of Northwind, which asks for a code, who is a supervisor at Southwind. */
async function createPersonWithBothRoles() {
  const northwind = await createTestCompany({ requireTwoStep: true });
  const person = northwind.employee;
  await northwind.addEntry(person);
  await northwind.addLeave(person, {
    startDate: northwind.previousPeriod.startDate,
    leaveTypeId: northwind.unpaidLeave.id,
  });
  await northwind.addHoliday({ date: northwind.today, name: "Founders' Day" });
  const timesheet = await northwind.setTimesheetStatus(
    person,
    northwind.previousPeriod,
    "rejected",
  );
  await northwind.addNotification(person, timesheet, {
    kind: "timesheet_rejected",
    actorName: northwind.supervisor.displayName,
  });

  const southwind = await createTestCompany({ name: "Southwind" });
  await southwind.addMembership(person, { role: "supervisor" });
  await southwind.addPerson({ displayName: "Tara Teale", supervisorId: person.userId });
  return person;
}

test("every declared route opens through the app's own controls", async () => {
  const person = await createPersonWithBothRoles();
  const { declaredNames, visitedNames } = trackRoutes();
  launchApp();

  await visitScreen("Forgot password?", "Send link");
  await signIn(person);
  await fillField("Code", await waitForTwoStepCode(person.email));
  await pressControl("button", "Verify");
  await pressControl("button", /^Northwind/);
  await visitEmployeeScreens();

  await pressControl("button", /^Settings/);
  await screen.findByText("This build has no push");
  await pressControl("button", "Switch company");
  await pressControl("button", /^Southwind/);
  await visitSupervisorScreens();

  expect(visitedNames).toContain("Today");
  expect(visitedNames).toEqual(declaredNames);
});
