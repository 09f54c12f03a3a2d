export const APPROVED_CLASSES = "border border-success-solid bg-success-fill text-success-text";
export const PENDING_CLASSES =
  "border border-dashed border-warning-solid bg-warning-fill text-warning-text";
export const HOLIDAY_CLASSES =
  "bg-[repeating-linear-gradient(135deg,var(--color-info-fill)_0_4px,transparent_4px_7px)]";
export const DAY_OFF_CLASSES = "bg-surface-muted/70";
export const NAME_CELL_CLASSES =
  "sticky left-0 z-10 w-32 border-r border-b bg-surface px-3 text-left sm:w-44 sm:px-4";
