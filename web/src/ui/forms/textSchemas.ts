import { dayHundredthsSchema, parseDuration, toHundredths } from "@hourtide/domain";
import { z } from "zod";

// Inputs hold text. These schemas convert it, and leave the ranges to the domain's schemas.

const DECIMAL_NUMBER = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;

/** Blank text becomes null. */
export const optionalTextSchema = z.string().transform((text) => text.trim() || null);

/** Blank text becomes null, and unreadable text becomes NaN. Accepts a decimal comma. */
export const numberTextSchema = optionalTextSchema.transform((text) => {
  if (text === null) return null;
  return DECIMAL_NUMBER.test(text) ? Number(text.replace(",", ".")) : NaN;
});

/** One day's hours, such as "7.5" or "7:30", as hundredths. Blank text becomes null. */
export const dayHoursTextSchema = optionalTextSchema.transform((text, context) => {
  if (text === null) return null;
  const hours = parseDuration(text);
  const hundredths = dayHundredthsSchema.safeParse(hours && toHundredths(hours));
  if (hundredths.success) return hundredths.data;
  context.addIssue("Enter 0 to 24 hours.");
  return z.NEVER;
});
