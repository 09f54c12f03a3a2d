/**
 * Hourtide's mark: a clock face with the tide rising in it, drawn in one colour. Stroke `dialPath`
 * and `handsPath` with `strokeWidth` and round caps and joins, and fill `tidePath`.
 */
export const mark = {
  viewBox: "0 0 48 48",
  strokeWidth: 3.6,
  dialPath: "M24 4.5a19.5 19.5 0 1 0 0 39a19.5 19.5 0 1 0 0-39Z",
  handsPath: "M24 12.5V23l6.6 3.2",
  tidePath: "M6 31.5C10.5 27.6 16 28 22 31.6S34.5 36.4 42 31.5A19.5 19.5 0 0 1 6 31.5Z",
} as const;
