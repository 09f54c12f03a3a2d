import { getDateInZone, MILLISECONDS_PER_MINUTE, type IsoDate } from "@hourtide/domain";
import { systemClock } from "@hourtide/sync";
import NetInfo from "@react-native-community/netinfo";
import { AppState } from "react-native";
import { createStore, useStore } from "zustand";
import { useDevice } from "../device/deviceContext";

interface DeviceState {
  isOnline: boolean;
  isForeground: boolean;
  today: IsoDate;
  timeZone: string;
}

function readCalendar(): Pick<DeviceState, "today" | "timeZone"> {
  const timeZone = systemClock.getTimeZone();
  return { timeZone, today: getDateInZone(Date.now(), timeZone) };
}

export const deviceStore = createStore<DeviceState>(() => ({
  isOnline: true,
  isForeground: true,
  ...readCalendar(),
}));

/** Keeps `deviceStore` current. Returns the function that stops it. */
export function watchDevice(): () => void {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  // Runs on each minute, which covers midnight and changes of the clock or the time zone.
  function updateCalendar(): void {
    deviceStore.setState(readCalendar());
    clearTimeout(timeoutId);
    const delay = MILLISECONDS_PER_MINUTE - (Date.now() % MILLISECONDS_PER_MINUTE);
    timeoutId = setTimeout(updateCalendar, delay);
  }

  // The reachability probe would call an outside host. Only `isConnected` is meaningful without it.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const unsubscribeFromNetInfo = NetInfo.addEventListener(({ isConnected }) => {
    deviceStore.setState({ isOnline: isConnected !== false });
  });

  const appStateSubscription = AppState.addEventListener("change", (status) => {
    deviceStore.setState({ isForeground: status !== "background" });
    if (status !== "active") return;
    updateCalendar();
    // iOS delivers no network events to an app in the background.
    void NetInfo.refresh();
  });

  updateCalendar();
  return () => {
    clearTimeout(timeoutId);
    unsubscribeFromNetInfo();
    appStateSubscription.remove();
  };
}

export function useIsOnline(): boolean {
  return useStore(deviceStore, ({ isOnline }) => isOnline);
}

/** The date on the device's clock, in the device's time zone. */
export function useToday(): IsoDate {
  return useStore(deviceStore, ({ today }) => today);
}

/** Reads the system setting again at each update of the store, such as a return to the app. */
export function useIs24HourClock(): boolean {
  const { uses24HourClock } = useDevice();
  return useStore(deviceStore, () => uses24HourClock());
}

export function useTimeZone(): string {
  return useStore(deviceStore, ({ timeZone }) => timeZone);
}
