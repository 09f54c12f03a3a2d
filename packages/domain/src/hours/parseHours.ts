import Decimal from "decimal.js";
import { MAX_DAY_HUNDREDTHS } from "../model/fields";
import { toHours, toHundredths } from "./hours";

export const HOURS_HINT = "Enter 0.01 to 24 hours, such as 8, 1.5, 1:30 or 90m.";

const DECIMAL_HOURS = /^(\d+[.,]?\d*|[.,]\d+) ?(?:h|hrs?|hours?)?$/;
const CLOCK_DURATION = /^(\d*):([0-5]\d)(?::([0-5]\d))?$/;
const HOURS_AND_MINUTES = /^(\d+) ?(?:h|hrs?|hours?) ?([0-5]?\d) ?(?:m|mins?|minutes?)?$/;
const MINUTES = /^(\d+) ?(?:m|mins?|minutes?)$/;
const MAX_TEXT_LENGTH = 40;

function combineUnits(hours = "", minutes = "", seconds = ""): Decimal {
  const totalSeconds = Number(hours) * 3600 + Number(minutes) * 60 + Number(seconds);
  return new Decimal(totalSeconds).div(3600);
}

/** Parses a duration into unrounded hours, with no range check. Returns null if unreadable. */
export function parseDuration(text: string): Decimal | null {
  const normalized = text.trim().toLowerCase().replace(/\s+/g, " ");
  if (normalized.length > MAX_TEXT_LENGTH) return null;

  const decimalHours = DECIMAL_HOURS.exec(normalized)?.[1];
  if (decimalHours) return new Decimal(decimalHours.replace(",", "."));

  const units = CLOCK_DURATION.exec(normalized) ?? HOURS_AND_MINUTES.exec(normalized);
  if (units) return combineUnits(units[1], units[2], units[3]);

  const minutes = MINUTES.exec(normalized)?.[1];
  return minutes ? combineUnits("0", minutes) : null;
}

/** Parses one entry's hours, rounded to 0.01. Returns null if unreadable or outside 0.01–24. */
export function parseHours(text: string): Decimal | null {
  const duration = parseDuration(text);
  if (!duration) return null;
  const hundredths = toHundredths(duration);
  return hundredths >= 1 && hundredths <= MAX_DAY_HUNDREDTHS ? toHours(hundredths) : null;
}
