import {
  addDays,
  compareKeys,
  compareText,
  getYear,
  listDates,
  MILLISECONDS_PER_DAY,
  type HolidayFields,
} from "@hourtide/domain";
import type Holidays from "date-holidays";
import { getHolidayKey } from "./readHolidays";

const LANGUAGE = "en";

export interface HolidayArea {
  /** Such as "DE" or "DE.BY". */
  code: string;
  name: string;
}

export interface PublicHoliday extends HolidayFields {
  /** False for an observance, or for a day that is off only in part or only for some. */
  isDayOff: boolean;
}

/** The library and its data load on the first call. */
async function loadCalendar(areaCode?: string): Promise<Holidays> {
  const { default: HolidayCalendar } = await import("date-holidays");
  const [country, state, region] = areaCode?.split(".") ?? [];
  return country ? new HolidayCalendar({ country, state, region }) : new HolidayCalendar();
}

function toAreas(namesByCode: Record<string, string> | undefined): HolidayArea[] {
  return Object.entries(namesByCode ?? {})
    .map(([code, name]) => ({ code, name }))
    .sort((first, second) => compareText(first.name, second.name));
}

export async function listHolidayCountries(): Promise<HolidayArea[]> {
  return toAreas((await loadCalendar()).getCountries(LANGUAGE));
}

/** Lists a country's states, each followed by its districts that have holidays of their own. */
export async function listHolidayRegions(countryCode: string): Promise<HolidayArea[]> {
  const calendar = await loadCalendar();
  return toAreas(calendar.getStates(countryCode, LANGUAGE)).flatMap((state) => [
    { code: `${countryCode}.${state.code}`, name: state.name },
    ...toAreas(calendar.getRegions(countryCode, state.code, LANGUAGE)).map((district) => ({
      code: `${countryCode}.${state.code}.${district.code}`,
      name: `${state.name}: ${district.name}`,
    })),
  ]);
}

/** Lists each day of `year` that is a holiday in a country or region, by date. */
export async function listPublicHolidays(areaCode: string, year: number): Promise<PublicHoliday[]> {
  const calendar = await loadCalendar(areaCode);
  const days = [year - 1, year]
    .flatMap((startYear) => calendar.getHolidays(startYear, LANGUAGE))
    .flatMap(({ date, start, end, name, type }) => {
      const startDate = date.slice(0, 10);
      const dayCount = Math.round((end.getTime() - start.getTime()) / MILLISECONDS_PER_DAY);
      const isDayOff = type === "public" && dayCount > 0 && date.includes(" 00:00");
      const endDate = addDays(startDate, Math.max(0, dayCount - 1));
      return listDates({ startDate, endDate }).map((day) => ({ date: day, name, isDayOff }));
    })
    .filter(({ date }) => getYear(date) === year)
    // Of two rules with one date and name, the day off comes last and so is the one that is kept.
    .sort((a, b) => compareKeys(a.date, b.date) || Number(a.isDayOff) - Number(b.isDayOff));
  return [...new Map(days.map((day) => [getHolidayKey(day), day])).values()];
}
