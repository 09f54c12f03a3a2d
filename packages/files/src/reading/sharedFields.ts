import { nameSchema } from "@hourtide/domain";
import type { ImportField } from "./columns";
import type { RowReader } from "./RowReader";

/** The account of projects for which a file names none. */
export const DEFAULT_ACCOUNT_NAME = "No account";

export const ACCOUNT_FIELD: ImportField = {
  key: "account",
  label: "Account",
  aliases:
    "account name, client, client name, customer, customer name, kunde, cliente, klant, klient, kund, zákazník",
};

export const PROJECT_FIELD: ImportField = {
  key: "project",
  label: "Project",
  aliases: "project name, job, projekt, projet, proyecto, progetto, projeto",
};

export const EMAIL_FIELD: ImportField = {
  key: "email",
  label: "Email",
  aliases:
    "work email, email address, user email, mail, e-mail-adresse, adresse e-mail, courriel, correo electrónico, e-post",
};

export const PERSON_NAME_FIELDS: ImportField[] = [
  {
    key: "name",
    label: "Name",
    aliases:
      "person, full name, display name, employee name, member, team member, employee, mitarbeiter, nom, nombre, nome, naam, nazwa, namn, navn, jméno, user",
  },
  { key: "firstName", label: "First name", aliases: "given name, forename, vorname, prénom" },
  { key: "lastName", label: "Last name", aliases: "surname, family name, nachname, apellidos" },
];

/** Joins `PERSON_NAME_FIELDS`. Beside one part of a name, "Name" may be the other or the whole. */
export function readPersonName(reader: RowReader): string | null {
  const name = reader.getName("name");
  const firstName = reader.getName("firstName");
  const lastName = reader.getName("lastName");
  const isWholeName = [firstName, lastName].every(
    (part) => !part || ` ${name} `.includes(` ${part} `),
  );
  if (isWholeName) return name;
  const fullName = [firstName ?? name, lastName ?? name].filter(Boolean).join(" ");
  return reader.validateValue("firstName", nameSchema, fullName);
}
