import {
  ACCOUNT_FIELD,
  EMAIL_FIELD,
  PERSON_NAME_FIELDS,
  PROJECT_FIELD,
} from "../reading/sharedFields";
import type { TableFormat } from "../reading/tableLayout";

/** Covers the detailed exports of Hourtide, Toggl Track, Clockify, Harvest and Kimai. */
export const HOURS_FORMAT: TableFormat = {
  fields: [
    ...PERSON_NAME_FIELDS,
    {
      ...EMAIL_FIELD,
      // Kimai's user column holds a login, which is often an address.
      aliases: `${EMAIL_FIELD.aliases}, user, username, benutzer, utilisateur, nom d'utilisateur, usuario, utente, gebruiker, gebruikersnaam, utilizador, użytkownik, användare, bruger, uživatel`,
    },
    {
      key: "date",
      label: "Date",
      aliases: "start date, spent date, work date, datum, startdatum, fecha, data, dato, day",
      isDate: true,
    },
    {
      key: "startTime",
      label: "Start time",
      aliases:
        "start, from, begin, time in, von, beginn, startzeit, début, de, da, van, od, från, fra",
    },
    { key: "endDate", label: "End date", aliases: "stop date, enddatum", isDate: true },
    {
      key: "endTime",
      label: "End time",
      aliases:
        "end, stop time, stop, to, time out, bis, ende, endzeit, fin, à, para, tot, do, till, til",
    },
    {
      key: "duration",
      label: "Hours",
      aliases:
        "duration, duration (h), duration (decimal), time (h), time (decimal), hours worked, stunden, dauer, heures, durée, horas, duración, durata, duur, duração, czas trwania, längd, varighed, doba trvání",
    },
    { key: "timeZone", label: "Time zone", aliases: "zeitzone" },
    ACCOUNT_FIELD,
    PROJECT_FIELD,
    {
      key: "note",
      label: "Note",
      aliases:
        "notes, description, comment, beschreibung, descripción, descrizione, beschrijving, descrição, opis, beskrivning, beskrivelse, popis",
    },
  ],
  requiredFields: [[["date"]], [["duration"], ["startTime", "endTime"]]],
};
