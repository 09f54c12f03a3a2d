import { radii, type Tone } from "@hourtide/tokens";
import type { ReactNode } from "react";
import { View } from "react-native";
import { createStyles } from "../../ui";

export const HOLIDAY_TONES = { company: "info", personal: "brand" } as const satisfies Record<
  string,
  Tone
>;

/** The two kinds differ in shape as well as in colour. */
export function HolidayMarker({ kind }: { kind: keyof typeof HOLIDAY_TONES }): ReactNode {
  return <View style={useStyles()[kind]} />;
}

const useStyles = createStyles(({ tones }) => ({
  company: {
    width: 7,
    height: 7,
    borderRadius: radii.full,
    backgroundColor: tones[HOLIDAY_TONES.company].solid,
  },
  personal: {
    width: 8,
    height: 8,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: tones[HOLIDAY_TONES.personal].solid,
  },
}));
