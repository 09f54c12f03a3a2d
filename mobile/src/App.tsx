import type { FirebaseConnection } from "@hourtide/client";
import { useEffect, type ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { DeviceContext, PushGatewayContext } from "./device/deviceContext";
import type { DeviceModules } from "./device/DeviceModules";
import type { PushGateway } from "./device/PushGateway";
import { openLink } from "./navigation/linkStore";
import { RootNavigator } from "./navigation/RootNavigator";
import { StoreProvider } from "./store";
import { ErrorBoundary, ThemeProvider, ToastHost } from "./ui";

export interface AppProps {
  connection: FirebaseConnection;
  device: DeviceModules;
  pushGateway?: PushGateway;
}

export function App({ connection, device, pushGateway }: AppProps): ReactNode {
  useEffect(() => device.subscribeToLinks(openLink), [device]);

  return (
    <StoreProvider connection={connection}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <DeviceContext value={device}>
              <PushGatewayContext value={pushGateway ?? null}>
                <ThemeProvider>
                  <ErrorBoundary>
                    <RootNavigator />
                  </ErrorBoundary>
                  <ToastHost />
                </ThemeProvider>
              </PushGatewayContext>
            </DeviceContext>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </StoreProvider>
  );
}
