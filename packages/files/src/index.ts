export * from "./csv";
export * from "./writing/writeXlsx";
