import { useContext, useState, type ReactNode, type RefCallback } from "react";
import { TextInput, View, type TextInputProps } from "react-native";
import { useDevice } from "../../device/deviceContext";
import { SheetContext } from "../overlays/sheetContext";
import { MAX_FONT_SCALE } from "../Text";
import { useTheme } from "../theme";
import { useControlStyles } from "./useControlStyles";

export interface TextBoxProps extends TextInputProps {
  ref?: RefCallback<TextInput | undefined>;
  leading?: ReactNode;
  trailing?: ReactNode;
  invalid?: boolean;
  disabled?: boolean;
}

export function TextBox({
  leading,
  trailing,
  invalid,
  disabled,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextBoxProps): ReactNode {
  const styles = useControlStyles();
  const { colors } = useTheme();
  const { SheetTextInput } = useDevice();
  const Input = useContext(SheetContext) ? SheetTextInput : TextInput;
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        styles.box,
        isFocused && styles.focused,
        invalid && styles.invalid,
        disabled && styles.disabled,
      ]}
    >
      {leading}
      <Input
        readOnly={disabled}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.accent}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, inputProps.multiline && styles.multilineInput, style]}
      />
      {trailing}
    </View>
  );
}
