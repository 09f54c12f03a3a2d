import type { Role } from "../model/membership";

export const ROLE_LABELS: Record<Role, string> = { employee: "Employee", supervisor: "Supervisor" };
