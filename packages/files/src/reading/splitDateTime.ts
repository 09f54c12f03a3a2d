const TIME_SUFFIX = /(?:T|,? +)(\d{1,2}:\d\d.*)$/;
const MAX_CELL_LENGTH = 60;

/** Splits a cell such as "2024-03-04 10:00". Without a time suffix, both parts are the whole cell. */
export function splitDateTime(cell: string): { dateText: string; timeText: string } {
  const text = cell.length > MAX_CELL_LENGTH ? "" : cell.normalize("NFKC").replace(/[‐-―]/g, "-");
  const match = TIME_SUFFIX.exec(text);
  return { dateText: text.slice(0, match?.index), timeText: match?.[1] ?? text };
}
