import {
  getClockTimeInZone,
  getDateInZone,
  getEarlierDate,
  getInstantInZone,
  getLaterDate,
  MAX_DATE,
  MIN_DATE,
} from "@hourtide/domain";
import type { DateTimeInputProps } from "../DeviceModules";

/** Times are picked on a fixed date, because today may skip an hour for daylight saving. */
const TIME_PICKER_DATE = "2020-01-15";

type PickerInput = Pick<DateTimeInputProps, "mode" | "value" | "minimumDate" | "maximumDate">;

interface PickerFormat {
  mode: PickerInput["mode"];
  timeZoneName: string;
}

interface PickerOptions extends PickerFormat {
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
}

/**
 * Converts to the instants that the native pickers take. An empty `value` means now. The zone is
 * explicit because the local time of Hermes's `Date` ignores a change of zone until a restart.
 */
export function getPickerOptions(
  { mode, value, minimumDate, maximumDate }: PickerInput,
  timeZoneName: string,
): PickerOptions {
  const format = { mode, timeZoneName };
  const createDate = (date: string, time: string): Date =>
    new Date(getInstantInZone(date, time, timeZoneName));
  const initialValue = value || formatPickerValue(format, new Date());
  if (mode === "time") return { ...format, value: createDate(TIME_PICKER_DATE, initialValue) };

  const firstDate = minimumDate || MIN_DATE;
  const lastDate = maximumDate || MAX_DATE;
  // iOS shows an out-of-range value clamped, but reports no change.
  const clampedDate = getLaterDate(firstDate, getEarlierDate(lastDate, initialValue));
  return {
    ...format,
    value: createDate(clampedDate, "12:00"),
    minimumDate: createDate(firstDate, "00:00"),
    maximumDate: createDate(lastDate, "23:59"),
  };
}

export function formatPickerValue({ mode, timeZoneName }: PickerFormat, date: Date): string {
  const formatInZone = mode === "date" ? getDateInZone : getClockTimeInZone;
  return formatInZone(date.getTime(), timeZoneName);
}
