import { filterOptions } from "./choices";

const options = [
  { value: "cafe", label: "Café fit-out", description: "Müller Bau" },
  { value: "website", label: "Website", description: "Acme" },
];

test.each([
  ["case and accents", "CAFE", ["cafe"]],
  ["word order across label and description", "acme web", ["website"]],
  ["a blank query", "  ", ["cafe", "website"]],
  ["pattern syntax", ".*", []],
])("search ignores %s", (_name, query, expectedValues) => {
  expect(filterOptions(options, query).map(({ value }) => value)).toEqual(expectedValues);
});
