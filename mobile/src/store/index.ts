export * from "./companyHooks";
export { createId } from "./createId";
export { useIs24HourClock, useIsOnline, useTimeZone, useToday } from "./deviceStore";
export * from "./entryHooks";
export * from "./notificationHooks";
export * from "./sessionHooks";
export { StoreProvider } from "./StoreProvider";
