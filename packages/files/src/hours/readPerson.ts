import { emailSchema, type PersonReference } from "@hourtide/domain";
import type { RowReader } from "../reading/RowReader";
import { readPersonName } from "../reading/sharedFields";

/** Either column may hold an address or a name. */
export function readPerson(reader: RowReader): PersonReference {
  const values = [reader.getName("email"), readPersonName(reader)].filter(
    (value) => value !== null,
  );
  const address = values.find((value) => value.includes("@"));
  const email = address ? emailSchema.safeParse(address).data : undefined;
  const names = values.filter((value) => !email || value !== address);
  return { displayName: names.at(-1) ?? "", email: email ?? "" };
}
