import type { ReactNode } from "react";
import { View } from "react-native";
import type { DateTimeInputProps } from "../../mobile/src/device/DeviceModules";

/** Overlays a transparent `<input>` on the app's own rendering of the value. */
export function BrowserDateTimeInput(props: DateTimeInputProps): ReactNode {
  return (
    <View style={props.style}>
      {props.children}
      <input
        className="picker-input"
        type={props.mode}
        aria-label={props.label}
        value={props.value}
        min={props.minimumDate}
        max={props.maximumDate}
        disabled={props.disabled}
        onClick={(event) => event.currentTarget.showPicker()}
        onChange={(event) => props.onChange(event.currentTarget.value)}
      />
    </View>
  );
}
