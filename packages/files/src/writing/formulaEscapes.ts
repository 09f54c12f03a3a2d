// A spreadsheet that expects semicolons ignores our quoting, so a cell can also start after a
// semicolon or a line break inside a field. Leading apostrophes are part of the pattern, so that
// unescaping restores any text exactly.
const FORMULA_START = /(^|[;\r\n])(?=['"]*[=+\-@\t])/g;
const ESCAPED_FORMULA_START = /(^|[;\r\n])'(?=['"]*[=+\-@\t])/g;

/** Inserts an apostrophe wherever a spreadsheet could start to evaluate `text` as a formula. */
export function escapeFormula(text: string): string {
  return text.replace(FORMULA_START, (_match, separator: string) => `${separator}'`);
}

export function unescapeFormula(text: string): string {
  return text.replace(ESCAPED_FORMULA_START, "$1");
}
