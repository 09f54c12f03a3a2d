import { describe, expect, test } from "vitest";
import { personImportSchema } from "./importRows";
import { matchPeople } from "./matching";
import { resolveSupervisors } from "./resolveSupervisors";

const ZOE = {
  userId: "zoe",
  displayName: "Zoë Müller",
  email: "zoe@example.com",
  employeeNumber: "7",
  role: "employee",
  active: true,
};
const OTHER_ZOE = { ...ZOE, userId: "other", email: "other@example.com", employeeNumber: "8" };

describe("matchPeople", () => {
  test("an address decides between members with one name", () => {
    expect([...matchPeople([OTHER_ZOE], [ZOE, OTHER_ZOE]).values()]).toEqual(["other"]);
  });

  test("a name matches without its accents and in any order", () => {
    expect([...matchPeople([{ displayName: "MULLER, Zoe", email: "" }], [ZOE]).values()]).toEqual([
      "zoe",
    ]);
  });

  test("a name does not match a member who has another address", () => {
    expect(matchPeople([OTHER_ZOE], [ZOE]).size).toBe(0);
  });

  test("a name that two members have matches neither", () => {
    expect(matchPeople([{ displayName: ZOE.displayName, email: "" }], [ZOE, OTHER_ZOE]).size).toBe(
      0,
    );
  });

  test("two people of one name in the file do not both become one member", () => {
    expect([...matchPeople([ZOE, { ...OTHER_ZOE, email: "" }], [ZOE]).keys()]).toEqual([ZOE.email]);
  });
});

describe("resolveSupervisors", () => {
  function createRow(email, supervisor, fields = {}) {
    return { row: 2, supervisor, person: personImportSchema.parse({ email, ...fields }) };
  }

  test.each(["SAM@example.com", "Sam Okafor", "1001"])(
    "%s finds a supervisor later in the file",
    (text) => {
      const rows = [
        createRow("ana@example.com", text),
        createRow("sam@example.com", null, { displayName: "Sam Okafor", employeeNumber: "1001" }),
      ];
      expect(resolveSupervisors(rows, [])).toMatchObject([
        { person: { supervisorEmail: "sam@example.com" } },
        { person: { role: "supervisor" } },
      ]);
    },
  );

  test("a member who is named only as a supervisor gets the role", () => {
    expect(resolveSupervisors([createRow("ana@example.com", "7")], [ZOE])[1]).toMatchObject({
      row: null,
      person: { email: ZOE.email, role: "supervisor" },
    });
  });

  test.each(["Zoë Müller", "Nobody"])(
    "%s is refused, because it is not exactly one person",
    (text) => {
      const [row] = resolveSupervisors([createRow("ana@example.com", text)], [ZOE, OTHER_ZOE]);
      expect(row.refusal).toMatchObject({ action: "refuse", field: "supervisor" });
    },
  );
});
