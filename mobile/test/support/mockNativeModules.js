// Replaces the native half of each library, with the library's own double where it ships one.
import { NativeModules } from "react-native";
import { configureReanimatedLogger, ReanimatedLogLevel, setUpTests } from "react-native-reanimated";

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest"),
);
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock("react-native-localize", () => require("react-native-localize/mock/jest"));
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("react-native-bootsplash", () => ({ hide: jest.fn(async () => undefined) }));
jest.mock("react-native-haptic-feedback", () => ({ trigger: jest.fn() }));
jest.mock("react-native-share", () => ({ open: jest.fn(async () => ({ success: true })) }));

for (const name of ["DatePicker", "TimePicker", "MaterialDatePicker", "MaterialTimePicker"]) {
  NativeModules[`RNC${name}`] = { open: jest.fn(), dismiss: jest.fn() };
}

setUpTests();
// Reanimated warns about each dependency array that @gorhom/bottom-sheet passes to its hooks.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });
