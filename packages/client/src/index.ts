export type { CallOperation } from "./callOperation";
export * from "./client";
export * from "./connection";
export * from "./reads/companyReads";
export { fetchRecord } from "./reads/documents";
export * from "./reads/teamReads";
export type { SignInRefusal } from "./session/memberships";
export type { Session, SessionState } from "./session/session";
export * from "./transport/createTransport";
