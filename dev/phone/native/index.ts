import "react-native-get-random-values";
import { Alert, Platform } from "react-native";
import { createAuthPersistence } from "../../../mobile/src/createAuthPersistence";
import { nativeDeviceModules } from "../../../mobile/src/device/native/nativeDeviceModules";
import { registerApp } from "../../../mobile/src/registerApp";
import { DEV_PORT_BASE, getStackPorts, LOOPBACK_HOST } from "../../addresses";
import { connectToEmulators } from "../../connectToEmulators";
import { createLocalPushGateway } from "../createLocalPushGateway";

/** The address at which the Android emulator reaches its host's loopback interface. */
const ANDROID_EMULATOR_HOST = "10.0.2.2";

function askUser(question: string): Promise<boolean> {
  return new Promise((resolve) => {
    Alert.alert(question, undefined, [
      { text: "Don't allow", style: "cancel", onPress: () => resolve(false) },
      { text: "Allow", onPress: () => resolve(true) },
    ]);
  });
}

const connection = connectToEmulators({
  ports: getStackPorts(DEV_PORT_BASE),
  host: Platform.OS === "android" ? ANDROID_EMULATOR_HOST : LOOPBACK_HOST,
  persistence: createAuthPersistence(),
});

registerApp({
  connection,
  device: nativeDeviceModules,
  pushGateway: createLocalPushGateway(connection, askUser),
});
