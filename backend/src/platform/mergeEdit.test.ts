import { REFUSAL_MESSAGES } from "@hourtide/domain";
import { expect, test } from "vitest";
import { mergeEdit } from "./mergeEdit";

const SEEN = { name: "Website", active: true };
const RENAMED = { ...SEEN, name: "Web shop" };

test("changes of different fields are both kept", () => {
  expect(mergeEdit({ ...SEEN, active: false }, RENAMED, SEEN)).toEqual({
    name: "Web shop",
    active: false,
  });
});

test("different changes of one field are refused", () => {
  expect(() => mergeEdit({ ...SEEN, name: "Blog" }, RENAMED, SEEN)).toThrow(
    REFUSAL_MESSAGES["edit-conflict"],
  );
});

test("a retry of an edit that was stored succeeds", () => {
  expect(mergeEdit(RENAMED, RENAMED, SEEN)).toEqual(RENAMED);
});
