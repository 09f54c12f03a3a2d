import { expect, test } from "vitest";
import { weakenConditions } from "./weakenConditions";

test("replaces each operand of an allow or return statement in turn", () => {
  const versions = weakenConditions("return a || b; allow get: if c(1) && d;");
  expect(versions.map(({ rules }) => rules)).toEqual([
    "return true || b; allow get: if c(1) && d;",
    "return a || true; allow get: if c(1) && d;",
    "return a || b; allow get: if true && d;",
    "return a || b; allow get: if c(1) && true;",
  ]);
});

test("refuses nested conditions, which it would cut apart", () => {
  expect(() => weakenConditions("return a && (b || c);")).toThrow("Line 1");
});

test("keeps a string literal in one condition", () => {
  expect(weakenConditions("return a.matches('(b|c);');")).toMatchObject([
    { rules: "return true;" },
  ]);
});

test("leaves the value of a getter alone", () => {
  expect(weakenConditions("function getPath(id) { return /users/$(id); }")).toEqual([]);
});
