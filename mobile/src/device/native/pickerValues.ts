import { getEarlierDate, getLaterDate, MAX_DATE, MIN_DATE } from "@hourtide/domain";
import moment from "moment";
import type { DateTimeInputProps } from "../DeviceModules";

const VALUE_FORMATS = { date: moment.HTML5_FMT.DATE, time: moment.HTML5_FMT.TIME };

/** Times are picked on a fixed date, because today may skip an hour for daylight saving. */
const TIME_PICKER_DATE = "2020-01-15";

type PickerInput = Pick<DateTimeInputProps, "mode" | "value" | "minimumDate" | "maximumDate">;

interface PickerOptions {
  mode: PickerInput["mode"];
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
}

/** Converts to the local `Date` values that the native pickers take. An empty `value` means now. */
export function getPickerOptions({
  mode,
  value,
  minimumDate,
  maximumDate,
}: PickerInput): PickerOptions {
  const initialValue = value || formatPickerValue(mode, new Date());
  if (mode === "time") {
    return { mode, value: moment(`${TIME_PICKER_DATE}T${initialValue}`).toDate() };
  }
  const firstDate = minimumDate || MIN_DATE;
  const lastDate = maximumDate || MAX_DATE;
  // iOS shows an out-of-range value clamped, but reports no change.
  const clampedDate = getLaterDate(firstDate, getEarlierDate(lastDate, initialValue));
  return {
    mode,
    value: moment(clampedDate).hour(12).toDate(),
    minimumDate: moment(firstDate).toDate(),
    maximumDate: moment(lastDate).endOf("day").toDate(),
  };
}

export function formatPickerValue(mode: PickerInput["mode"], date: Date): string {
  return moment(date).format(VALUE_FORMATS[mode]);
}
