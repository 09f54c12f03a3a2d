import { TextInput } from "react-native";
import type { DeviceModules, SharedFile } from "../../mobile/src/device/DeviceModules";
import type { PushGateway } from "../../mobile/src/device/PushGateway";
import { BrowserDateTimeInput } from "./BrowserDateTimeInput";

async function downloadFile({ fileName, mediaType, text }: SharedFile): Promise<void> {
  const anchor = document.createElement("a");
  anchor.download = fileName;
  anchor.href = `data:${mediaType},${encodeURIComponent(text)}`;
  anchor.click();
}

/** A link is given as the page's fragment: `/#hourtide://company/…`. */
function subscribeToLinks(listener: (url: string) => void): () => void {
  function consumeFragment(): void {
    const url = window.location.hash.slice(1);
    if (!url) return;
    window.history.replaceState(null, "", window.location.pathname);
    listener(url);
  }
  consumeFragment();
  window.addEventListener("hashchange", consumeFragment);
  return () => window.removeEventListener("hashchange", consumeFragment);
}

export function createBrowserDeviceModules(pushGateway: PushGateway): DeviceModules {
  const { hour12 } = new Intl.DateTimeFormat(undefined, { hour: "numeric" }).resolvedOptions();
  return {
    DateTimeInput: BrowserDateTimeInput,
    SheetTextInput: TextInput,
    playHaptic: () => undefined,
    hideSplash: () => undefined,
    openSystemSettings: async () => {
      await pushGateway.requestPermission();
    },
    shareFile: downloadFile,
    uses24HourClock: () => !hour12,
    subscribeToLinks,
  };
}
