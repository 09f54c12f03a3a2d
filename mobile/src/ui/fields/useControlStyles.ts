import { FONT_FAMILY, radii, spacing, typeScale } from "@hourtide/tokens";
import { createStyles } from "../theme";

/** The box that text, select, date and time controls share. */
export const useControlStyles = createStyles(({ colors }) => ({
  box: {
    minHeight: 48,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.ms,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  pressed: { backgroundColor: colors.surfaceMuted },
  disabled: { borderColor: colors.border, backgroundColor: colors.surfaceMuted },
  // Two lines fit the minimum height, so a date that wraps stays as tall as its neighbour.
  value: { flex: 1, minWidth: 0, marginVertical: spacing.xxs },
  selectValue: { marginVertical: spacing.sm },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: "stretch",
    paddingHorizontal: 0,
    paddingVertical: spacing.ms,
    color: colors.text,
    fontFamily: FONT_FAMILY,
    fontSize: typeScale.body.fontSize,
    // The box shows focus instead.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multilineInput: { minHeight: 72, maxHeight: 160, textAlignVertical: "top" },
}));
