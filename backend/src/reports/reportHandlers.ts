import type { Handlers } from "../platform/handlers";

export const reportHandlers: Handlers<"reports"> = {};
