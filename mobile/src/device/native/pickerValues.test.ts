import { formatPickerValue, getPickerOptions } from "./pickerValues";

test.each([
  ["date", "2027-03-28"],
  ["time", "02:30"],
  ["time", "00:00"],
])("the %s %s survives a round trip through the picker", (mode, value) => {
  expect(formatPickerValue(mode, getPickerOptions({ mode, value }).value)).toBe(value);
});

test("an empty date starts inside the allowed range", () => {
  const { value } = getPickerOptions({ mode: "date", value: "", minimumDate: "2099-05-04" });

  expect(formatPickerValue("date", value)).toBe("2099-05-04");
});
