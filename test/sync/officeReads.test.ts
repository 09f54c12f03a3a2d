import { fetchCollection, refreshCollection } from "@hourtide/client/office";
import { randomUUID } from "node:crypto";
import { MILLISECONDS_PER_MINUTE } from "@hourtide/domain";
import { expect, test } from "vitest";
import { writeRecords } from "../../dev/records/writeRecords";
import { admin, createTestCompany } from "../support";
import { buildProject } from "../support/buildRecords";
import { openOfficeClient } from "./openOfficeClient";

/** Reads 150 projects that were all imported an hour ago. */
async function readImportedProjects() {
  const company = await createTestCompany();
  const projects = Array.from({ length: 150 }, (_, index) =>
    buildProject({
      id: randomUUID(),
      name: `Project ${index}`,
      accountId: company.account.id,
      changedAt: Date.now() - 60 * MILLISECONDS_PER_MINUTE,
    }),
  );
  await admin.firestore.recursiveDelete(company.reference.collection("projects"));
  await writeRecords(admin.firestore, company.id, "projects", projects);
  const client = await openOfficeClient(company.administrator);
  const snapshot = await refreshCollection(client, company.id, "projects");

  async function refreshAfterWriting(project) {
    await writeRecords(admin.firestore, company.id, "projects", [project]);
    const { records } = await refreshCollection(client, company.id, "projects", snapshot);
    return records.map(({ name }) => name);
  }
  return { projects, refreshAfterWriting };
}

test("a refresh does not read an old bulk change again", async () => {
  const { projects, refreshAfterWriting } = await readImportedProjects();

  const names = await refreshAfterWriting({ ...projects[0], name: "Same stamp" });

  expect(names.sort()).toEqual(projects.map(({ name }) => name).sort());
});

test("a refresh finds a write that was stamped before the last read and committed after it", async () => {
  const { projects, refreshAfterWriting } = await readImportedProjects();
  const changedAt = Date.now() - 2 * MILLISECONDS_PER_MINUTE;

  const names = await refreshAfterWriting({ ...projects[0], name: "Late commit", changedAt });

  expect(names).toContain("Late commit");
  expect(names).toHaveLength(projects.length);
});

test("an employee cannot read the list of people", async () => {
  const company = await createTestCompany();
  const client = await openOfficeClient(company.employee);

  await expect(fetchCollection(client, company.id, "memberships")).rejects.toMatchObject({
    code: "not-found",
  });
});
