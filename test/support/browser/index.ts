export { expect } from "@playwright/test";
export * from "../index";
export * from "./expectAccessible";
export * from "./fixtures";
export * from "./signIn";
export * from "./tours";
