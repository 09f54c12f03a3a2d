import { isTimeZone } from "@hourtide/domain";

/** Zones that IANA has renamed. Browsers, Android and iOS disagree on which name they use. */
const EQUIVALENT_NAMES = [
  ["Africa/Asmara", "Africa/Asmera"],
  ["America/Argentina/Buenos_Aires", "America/Buenos_Aires"],
  ["America/Argentina/Cordoba", "America/Cordoba"],
  ["America/Argentina/Mendoza", "America/Mendoza"],
  ["America/Indiana/Indianapolis", "America/Indianapolis"],
  ["America/Kentucky/Louisville", "America/Louisville"],
  ["America/Nuuk", "America/Godthab"],
  ["Asia/Ho_Chi_Minh", "Asia/Saigon"],
  ["Asia/Kathmandu", "Asia/Katmandu"],
  ["Asia/Kolkata", "Asia/Calcutta"],
  ["Asia/Yangon", "Asia/Rangoon"],
  ["Atlantic/Faroe", "Atlantic/Faeroe"],
  ["Europe/Kyiv", "Europe/Kiev"],
];

const supportedNamesByTimeZone = new Map<string, string>();

/**
 * Returns the name by which this device knows `timeZone`, or "UTC" if it has none. Hermes accepts
 * only the names that the operating system lists, which may omit those that other devices record.
 */
export function getSupportedTimeZone(timeZone: string): string {
  let supportedName = supportedNamesByTimeZone.get(timeZone);
  if (!supportedName) {
    const equivalentNames = EQUIVALENT_NAMES.find((names) => names.includes(timeZone)) ?? [];
    supportedName = [timeZone, ...equivalentNames].find(isTimeZone) ?? "UTC";
    supportedNamesByTimeZone.set(timeZone, supportedName);
  }
  return supportedName;
}
