import { addDays, formatDateRange, formatWeekdayDate } from "@hourtide/domain";
import DateTimePicker from "@react-native-community/datetimepicker";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import {
  AccessibilityInfo,
  DeviceEventEmitter,
  Linking,
  NativeModules,
  Platform,
  VirtualizedList,
} from "react-native";
import BootSplash from "react-native-bootsplash";
import Share from "react-native-share";
import * as notificationCard from "../src/features/notifications/NotificationCard";
import {
  createTestCompany,
  fillField,
  launchApp,
  pressControl,
  pressTab,
  signIn,
} from "./support/launchApp";

let company;

beforeEach(async () => {
  company = await createTestCompany();
  await company.addEntry(company.employee, { note: "Café Zoë" });
});

async function launchSignedIn() {
  launchApp();
  await signIn(company.employee);
}

async function openEntryEditor() {
  await launchSignedIn();
  await screen.findByText("Today's hours");
  await pressControl("button", "Add hours");
}

async function pickDate(date) {
  const pickedDate = new Date(`${date}T23:59`);
  NativeModules.RNCDatePicker.open.mockResolvedValue({
    action: "dateSetAction",
    timestamp: pickedDate.getTime(),
  });
  await pressControl("button", /^Date:/);
  if (Platform.OS === "ios") {
    fireEvent(screen.UNSAFE_getByType(DateTimePicker), "valueChange", {}, pickedDate);
    await pressControl("button", "Done");
  }
  await screen.findByRole("button", { name: `Date: ${formatWeekdayDate(date, company.today)}` });
}

test("the splash screen hides once sign-in shows", async () => {
  launchApp();

  await screen.findByLabelText("Email");

  await waitFor(() => expect(BootSplash.hide).toHaveBeenCalled());
});

test("hours dated with the native picker reach the server", async () => {
  const date = addDays(company.today, -1);
  await openEntryEditor();

  await pickDate(date);
  await fillField("Hours", "1:30");
  await pressControl("button", "Save");

  await waitFor(async () =>
    expect(await company.readRecords("timeEntries", { date })).toMatchObject([{ hundredths: 150 }]),
  );
});

test("a shared report is a named CSV file in UTF-8", async () => {
  await launchSignedIn();
  await pressTab("More");
  await pressControl("button", /^Reports/);

  await pressControl("button", "Share as CSV");

  const [{ urls, filenames }] = Share.open.mock.lastCall;
  expect(filenames).toEqual([expect.stringMatching(/^hours-.*\.csv$/)]);
  const content = urls[0].replace("data:text/csv;base64,", "");
  expect(Buffer.from(content, "base64").toString()).toContain("Café Zoë");
});

test("the link that launched the app opens after sign-in", async () => {
  const request = await company.addLeave(company.employee, {
    startDate: company.currentPeriod.startDate,
  });
  Linking.getInitialURL.mockResolvedValueOnce(
    `hourtide://company/${company.id}/leave/${request.id}`,
  );

  await launchSignedIn();

  expect(await screen.findByRole("button", { name: "Cancel all" })).toBeOnTheScreen();
});

if (Platform.OS === "ios") {
  test("VoiceOver speaks the period after a step", async () => {
    await launchSignedIn();
    await pressTab("Timesheet");

    await pressControl("button", "Previous period");

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      formatDateRange(company.previousPeriod, company.today),
    );
  });
}

test("a screen that crashes offers a way back", async () => {
  const timesheet = await company.readTimesheet(company.employee, company.previousPeriod);
  await company.addNotification(company.employee, timesheet, { kind: "submit_reminder" });
  await launchSignedIn();
  await screen.findByText("Today's hours");
  jest.spyOn(notificationCard, "NotificationCard").mockImplementation(() => {
    throw new Error("Render failure");
  });

  await pressControl("button", "Notifications, 1 unread");
  await pressControl("button", "Go back");

  expect(await screen.findByText("Today's hours")).toBeOnTheScreen();
  console.error.mockClear();
});

if (Platform.OS === "android") {
  test("a list does not detach its off-screen rows", async () => {
    await launchSignedIn();

    await pressTab("Time off");
    await screen.findByRole("button", { name: "New request" });

    expect(screen.UNSAFE_getByType(VirtualizedList).props.removeClippedSubviews).toBe(false);
  });

  describe("the back button", () => {
    const pressBackButton = () => act(async () => DeviceEventEmitter.emit("hardwareBackPress"));

    test("closes an untouched sheet", async () => {
      await openEntryEditor();

      await pressBackButton();

      expect(screen.queryByLabelText("Hours")).toBeNull();
      expect(screen.getByText("Today's hours")).toBeOnTheScreen();
    });

    test("keeps unsaved input when the user chooses to keep editing", async () => {
      await openEntryEditor();
      await fillField("Hours", "2");

      await pressBackButton();
      await pressControl("button", "Keep editing");

      expect(screen.getByLabelText("Hours")).toHaveDisplayValue("2");
    });

    test("closes a sheet with unsaved input when the user chooses to discard", async () => {
      await openEntryEditor();
      await fillField("Hours", "2");

      await pressBackButton();
      await pressControl("button", "Discard");

      expect(await screen.findByText("Today's hours")).toBeOnTheScreen();
    });

    test("returns from the two-step code to sign-in", async () => {
      company = await createTestCompany({ requireTwoStep: true });
      await launchSignedIn();
      await screen.findByLabelText("Code");

      await pressBackButton();

      expect(await screen.findByLabelText("Password")).toBeOnTheScreen();
    });

    test("closes only the top sheet", async () => {
      await openEntryEditor();
      await pressControl("button", /^Account:/);

      await pressBackButton();

      expect(screen.getByLabelText("Hours")).toBeOnTheScreen();
    });
  });
}
