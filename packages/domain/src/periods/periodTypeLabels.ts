import type { PeriodType } from "../model/company";

export const PERIOD_TYPE_LABELS: Record<PeriodType, string> = {
  week: "Weekly",
  biweek: "Every two weeks",
  month: "Monthly",
};
