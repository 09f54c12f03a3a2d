// The emulator serves any query. Production refuses one that lacks its index.
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { describe, expect, onTestFinished, test } from "vitest";
import configuration from "../../backend/firestore.indexes.json";
import { hasIndex, listRequiredIndexes } from "./requiredIndexes";
import { listSourcePaths, readSourceQueries } from "./sourceQueries";

function listMissingIndexes(queries) {
  return queries.flatMap((query) =>
    listRequiredIndexes(query)
      .filter((index) => !hasIndex(configuration, index))
      .map((index) => `${query.location} needs ${JSON.stringify(index)}`),
  );
}

function readQueriesFromText(source: string) {
  const directory = mkdtempSync(path.join(tmpdir(), "hourtide-"));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  const sourcePath = path.join(directory, "query.ts");
  writeFileSync(sourcePath, source);
  return readSourceQueries([sourcePath]);
}

describe("firestore.indexes.json", () => {
  const queries = readSourceQueries(listSourcePaths());

  test("has the index of every query in the client and the backend", () => {
    expect(listMissingIndexes(queries)).toEqual([]);
  });

  test("has no composite index that no query uses", () => {
    const required = { indexes: queries.flatMap(listRequiredIndexes) };
    expect(configuration.indexes.filter((index) => !hasIndex(required, index))).toEqual([]);
  });

  test.each(["passwordTokens", "rateLimits"])("expires %s by a TTL policy", (collectionGroup) => {
    expect(configuration.fieldOverrides).toContainEqual(
      expect.objectContaining({ collectionGroup, fieldPath: "expiresAt", ttl: true }),
    );
  });
});

describe("the index check", () => {
  test.each([
    [
      "a client query",
      'query(collection(db, "projects"), where("active", "==", true), orderBy("name"))',
    ],
    [
      "a backend query",
      'reader.list("projects", (q) => q.where("active", "==", true).where("name", ">", "A"))',
    ],
    [
      "the opposite direction",
      'db.collection("auditEvents").where("category", "==", "leave").orderBy("at")',
    ],
    ["a collection group", 'db.collectionGroup("timesheets").where("status", "==", "open")'],
    ["an exempted field", 'db.collection("timeEntries").where("note", "==", "")'],
  ])("reports the missing index of %s", (_, source) => {
    expect(listMissingIndexes(readQueriesFromText(source))).toHaveLength(1);
  });

  test.each([
    'const filter = where("active", "==", true)',
    'query(filteredQuery, orderBy("name"))',
    'filteredQuery.orderBy("name")',
    'db.collection("projects").orderBy(fieldName)',
  ])("refuses to skip %s", (source) => {
    expect(() => readQueriesFromText(source)).toThrow("Cannot read the query");
  });
});
