import fc from "fast-check";
import { expect, test } from "vitest";
import { escapeFormula, unescapeFormula } from "./formulaEscapes";

const texts = fc.string({ unit: fc.constantFrom(..."a =+-@;'\"\t\r\n") });

test("no part of escaped text starts a formula when it is split at semicolons and line breaks", () => {
  fc.assert(
    fc.property(texts, (text) => {
      const cells = escapeFormula(text).split(/[;\r\n]/);
      expect(cells.filter((cell) => /^"*[=+\-@\t]/.test(cell))).toEqual([]);
    }),
  );
});

test("unescaping restores any text", () => {
  fc.assert(
    fc.property(texts, (text) => {
      expect(unescapeFormula(escapeFormula(text))).toBe(text);
    }),
  );
});

test("text without a formula is unchanged", () => {
  expect(escapeFormula("Design; review - 2 = done")).toBe("Design; review - 2 = done");
});
