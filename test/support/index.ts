export * from "./admin";
export * from "./callOperation";
export * from "./createTestCompany";
export * from "./environment";
export * from "./mailbox";
export * from "./TestCompany";
