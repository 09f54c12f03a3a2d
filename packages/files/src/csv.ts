// The phone's entry point. Metro does not tree-shake, so nothing here may import a reader or XLSX.
export * from "./writing/detailedHoursTable";
export * from "./writing/table";
export * from "./writing/writeCsv";
