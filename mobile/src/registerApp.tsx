import { AppRegistry } from "react-native";
import { App, type AppProps } from "./App";

/** The component name that MainActivity.kt and AppDelegate.swift launch. */
const APP_KEY = "Hourtide";

export function registerApp(props: AppProps): void {
  AppRegistry.registerComponent(APP_KEY, () => () => <App {...props} />);
}
