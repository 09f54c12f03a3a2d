// Separate from index.ts, which needs the emulators, so that unit tests can import it.
export * from "../../dev/records/buildRecords";
