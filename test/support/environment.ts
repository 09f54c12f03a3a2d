import { getClockTimeInZone } from "@hourtide/domain";
import { getStackPorts } from "../../dev/addresses";
import { readTestPortBase } from "../../dev/stack/settings";

/** Spread so that it is between 10:00 and 20:00 in one of them at any moment. */
const TIME_ZONES = ["Europe/Berlin", "America/Toronto", "Pacific/Auckland", "Asia/Singapore"];

function findDaytimeZone() {
  return TIME_ZONES.find((timeZone) => {
    const clockTime = getClockTimeInZone(Date.now(), timeZone);
    return clockTime >= "10:00" && clockTime < "20:00";
  });
}

export const portBase = readTestPortBase();
export const ports = getStackPorts(portBase);

// Worker processes inherit the choice through the environment.
process.env.HOURTIDE_TEST_TIME_ZONE ??= findDaytimeZone();

/** The default zone of test companies and browsers. It is daytime there, so no run spans midnight. */
export const TEST_TIME_ZONE = process.env.HOURTIDE_TEST_TIME_ZONE;
