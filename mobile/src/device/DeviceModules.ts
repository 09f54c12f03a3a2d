import type { ComponentType, ReactNode, RefCallback } from "react";
import type { StyleProp, TextInput, TextInputProps, ViewStyle } from "react-native";

export type HapticKind = "press" | "selection" | "success" | "error";

/** Draws `children` as a control that opens the platform's date or time picker. */
export interface DateTimeInputProps {
  mode: "date" | "time";
  label: string;
  /** YYYY-MM-DD in date mode, HH:mm in time mode, or "" when nothing is chosen. */
  value: string;
  /** `value` as screen readers should announce it. */
  valueText: string;
  onChange: (value: string) => void;
  minimumDate?: string;
  maximumDate?: string;
  disabled?: boolean;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

export interface SharedFile {
  /** Includes the extension. */
  fileName: string;
  mediaType: string;
  /** Written as UTF-8. */
  text: string;
}

/** The platform services that an entry point hands to the app. */
export interface DeviceModules {
  DateTimeInput: ComponentType<DateTimeInputProps>;
  /** A text input that keeps its sheet above the keyboard. */
  SheetTextInput: ComponentType<TextInputProps & { ref?: RefCallback<TextInput | undefined> }>;
  playHaptic: (kind: HapticKind) => void;
  hideSplash: () => void;
  /** Opens the app's page in the system settings. */
  openSystemSettings: () => Promise<void>;
  /** Resolves when the share sheet closes, also if the user cancels. */
  shareFile: (file: SharedFile) => Promise<void>;
  uses24HourClock: () => boolean;
  /** Reports the link that launched the app, then each later one. Returns an unsubscribe function. */
  subscribeToLinks: (listener: (url: string) => void) => () => void;
}
