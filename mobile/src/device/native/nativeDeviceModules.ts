import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { Linking } from "react-native";
import BootSplash from "react-native-bootsplash";
import HapticFeedback from "react-native-haptic-feedback";
import { uses24HourClock } from "react-native-localize";
import Share from "react-native-share";
import type { DeviceModules, SharedFile } from "../DeviceModules";
import { NativeDateTimeInput } from "./NativeDateTimeInput";

const HAPTIC_TYPES = {
  press: "impactLight",
  selection: "selection",
  success: "notificationSuccess",
  error: "notificationError",
} as const;

function encodeBase64(text: string): string {
  const bytes = new TextEncoder().encode(text);
  return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(""));
}

async function shareFile({ fileName, mediaType, text }: SharedFile): Promise<void> {
  const [type] = mediaType.split(";");
  // With `url` and `filename`, Android would append a second extension and iOS would not.
  await Share.open({
    urls: [`data:${type};base64,${encodeBase64(text)}`],
    filenames: [fileName],
    type,
    useInternalStorage: true,
    failOnCancel: false,
  });
}

function subscribeToLinks(listener: (url: string) => void): () => void {
  void Linking.getInitialURL().then((url) => url && listener(url));
  const subscription = Linking.addEventListener("url", ({ url }) => listener(url));
  return () => subscription.remove();
}

export const nativeDeviceModules: DeviceModules = {
  DateTimeInput: NativeDateTimeInput,
  SheetTextInput: BottomSheetTextInput,
  playHaptic: (kind) => HapticFeedback.trigger(HAPTIC_TYPES[kind]),
  hideSplash: () => void BootSplash.hide({ fade: true }),
  openSystemSettings: () => Linking.openSettings(),
  shareFile,
  uses24HourClock,
  subscribeToLinks,
};
