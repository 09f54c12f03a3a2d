import { formatPickerValue, getPickerOptions } from "./pickerValues";

describe.each([
  ["America/Toronto", "date", "2027-03-01", "2027-03-01T17:00Z"],
  ["Europe/Berlin", "date", "2027-03-28", "2027-03-28T10:00Z"],
  ["Pacific/Auckland", "date", "2027-03-01", "2027-02-28T23:00Z"],
  ["Europe/Berlin", "time", "02:30", "2020-01-15T01:30Z"],
  ["Pacific/Auckland", "time", "00:00", "2020-01-14T11:00Z"],
])("in %s, whatever the engine's local time, the %s %s", (timeZoneName, mode, value, instant) => {
  test(`opens the picker at ${instant}`, () => {
    expect(getPickerOptions({ mode, value }, timeZoneName).value).toEqual(new Date(instant));
  });

  test(`is read from ${instant}`, () => {
    expect(formatPickerValue({ mode, timeZoneName }, new Date(instant))).toBe(value);
  });
});

test("an empty date starts inside the allowed range", () => {
  const options = getPickerOptions({ mode: "date", value: "", minimumDate: "2099-05-04" }, "UTC");

  expect(formatPickerValue(options, options.value)).toBe("2099-05-04");
});
