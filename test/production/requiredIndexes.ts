import { isDeepStrictEqual } from "node:util";
import type { SourceQuery } from "./sourceQueries";

const EQUALITY_OPERATORS = ["==", "in"];
const RANGE_OPERATORS = ["<", "<=", ">", ">=", "!=", "not-in"];
const ORDERS_BY_DIRECTION = { asc: "ASCENDING", desc: "DESCENDING" };

function listFieldPaths({ constraints }: SourceQuery, operators: string[]) {
  const matching = constraints.filter(({ operator }) => operators.includes(operator));
  return [...new Set(matching.map(({ fieldPath }) => fieldPath))].sort();
}

/** Firestore also sorts by each range field, in the direction of the last `orderBy`. */
function listSortFields(query: SourceQuery) {
  const explicitFields = query.constraints
    .filter(({ operator }) => operator in ORDERS_BY_DIRECTION)
    .map(({ fieldPath, operator }) => ({ fieldPath, order: ORDERS_BY_DIRECTION[operator] }));
  const order = explicitFields.at(-1)?.order ?? "ASCENDING";
  const implicitFields = listFieldPaths(query, RANGE_OPERATORS)
    .filter((fieldPath) => !explicitFields.some((field) => field.fieldPath === fieldPath))
    .map((fieldPath) => ({ fieldPath, order }));
  return [...explicitFields, ...implicitFields];
}

/** Returns indexes in the format of firestore.indexes.json, equality fields in alphabetical order. */
export function listRequiredIndexes(query: SourceQuery) {
  const { collectionGroup, queryScope, constraints, location } = query;
  if (constraints.some(({ operator }) => operator.startsWith("array-contains"))) {
    throw new Error(`listRequiredIndexes does not support the array operator at ${location}.`);
  }
  const equalityFields = listFieldPaths(query, EQUALITY_OPERATORS).map((fieldPath) => ({
    fieldPath,
    order: "ASCENDING",
  }));
  const sortFields = listSortFields(query);
  // Firestore serves equality filters alone by merging single-field indexes.
  const fieldLists =
    sortFields.length === 0
      ? equalityFields.map((field) => [field])
      : [[...equalityFields, ...sortFields]];
  return fieldLists.map((fields) => ({ collectionGroup, queryScope, fields }));
}

export function hasIndex({ indexes, fieldOverrides }, index) {
  if (index.fields.length > 1)
    return indexes.some((declared) => isDeepStrictEqual(declared, index));
  const {
    collectionGroup,
    queryScope,
    fields: [{ fieldPath, order }],
  } = index;
  const override = fieldOverrides.find(
    (declared) =>
      declared.collectionGroup === collectionGroup &&
      declared.fieldPath === fieldPath.split(".")[0],
  );
  // Without an override, each field has automatic indexes of collection scope only.
  if (!override) return queryScope === "COLLECTION";
  return override.indexes.some((declared) => isDeepStrictEqual(declared, { order, queryScope }));
}
