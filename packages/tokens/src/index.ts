export * from "./colors";
export * from "./mark";
export * from "./scales";
export * from "./statusTones";
