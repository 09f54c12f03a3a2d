export type * from "./transport";
export { copySchemas, MAX_NOTIFICATION_COUNT } from "./copy/copyLayouts";
