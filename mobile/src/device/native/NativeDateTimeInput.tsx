import { opacities } from "@hourtide/tokens";
import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useState, type ReactNode } from "react";
import { Keyboard, Platform, Pressable, StyleSheet } from "react-native";
import { uses24HourClock } from "react-native-localize";
import { useTimeZone } from "../../store";
import { Button, Sheet, useTheme } from "../../ui";
import type { DateTimeInputProps } from "../DeviceModules";
import { formatPickerValue, getPickerOptions } from "./pickerValues";

/** Android has a system dialog for this. iOS has only an inline view, which goes in a sheet. */
export function NativeDateTimeInput(props: DateTimeInputProps): ReactNode {
  const { label, valueText, onChange, disabled, style, children } = props;
  const timeZone = useTimeZone();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openPicker(): void {
    if (Platform.OS === "ios") {
      setIsSheetOpen(true);
      return;
    }
    Keyboard.dismiss();
    const pickerOptions = getPickerOptions(props, timeZone);
    DateTimePickerAndroid.open({
      ...pickerOptions,
      is24Hour: uses24HourClock(),
      onValueChange: (_, date) => onChange(formatPickerValue(pickerOptions, date)),
    });
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={`${label}: ${valueText}`}
        disabled={disabled}
        onPress={openPicker}
        style={({ pressed }) => [style, pressed && styles.pressed]}
      >
        {children}
      </Pressable>
      {isSheetOpen && <IosPickerSheet {...props} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

function IosPickerSheet(props: DateTimeInputProps & { onClose: () => void }): ReactNode {
  const { mode, label, onChange, onClose } = props;
  const { colors, scheme } = useTheme();
  const pickerOptions = getPickerOptions(props, useTimeZone());
  const [draftDate, setDraftDate] = useState(pickerOptions.value);

  function applyDraft(): void {
    onClose();
    onChange(formatPickerValue(pickerOptions, draftDate));
  }

  return (
    <Sheet title={label} onClose={onClose} footer={<Button label="Done" onPress={applyDraft} />}>
      <DateTimePicker
        {...pickerOptions}
        value={draftDate}
        display={mode === "date" ? "inline" : "spinner"}
        accentColor={colors.primary}
        themeVariant={scheme}
        onValueChange={(_, date) => setDraftDate(date)}
        style={styles.picker}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: opacities.pressed },
  picker: { alignSelf: "center" },
});
