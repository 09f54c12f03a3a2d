import { RefusalError } from "@hourtide/domain";
import { isDeepStrictEqual } from "node:util";

/**
 * Three-way merge of a form that was opened on `seen`. A field that the form left alone keeps its
 * `stored` value.
 * @throws RefusalError "edit-conflict" if `edited` and `stored` hold different changes of a field.
 */
export function mergeEdit<Fields extends object>(
  stored: NoInfer<Fields> | undefined,
  edited: Fields,
  seen: NoInfer<Fields> | undefined,
): Fields {
  if (!stored || !seen) return edited;
  const merged = { ...edited };
  for (const key in edited) {
    if (isDeepStrictEqual(edited[key], seen[key])) {
      merged[key] = stored[key];
    } else if (![seen[key], edited[key]].some((value) => isDeepStrictEqual(value, stored[key]))) {
      throw new RefusalError("edit-conflict");
    }
  }
  return merged;
}
