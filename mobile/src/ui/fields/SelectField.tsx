import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useState, type ReactNode } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { Pressable } from "react-native";
import type { Option } from "../choices";
import { Icon } from "../Icon";
import { SelectSheet } from "../overlays/SelectSheet";
import { Text } from "../Text";
import { FieldFrame, type FieldProps } from "./FieldFrame";
import { useControlStyles } from "./useControlStyles";

interface SelectFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  options: readonly Option[];
  /** Opens another picker instead of the list of `options`. */
  onOpen?: () => void;
  /** Called after the form value changes. */
  onChange?: (value: string) => void;
}

export function SelectField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  disabled,
  onOpen,
  onChange,
  ...frameProps
}: SelectFieldProps<Values, Output>): ReactNode {
  const styles = useControlStyles();
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === field.value);
  const valueText = selectedOption?.label ?? "Choose";

  return (
    <FieldFrame {...frameProps} errorMessage={fieldState.error?.message}>
      <Pressable
        role="button"
        aria-label={`${frameProps.label}: ${valueText}`}
        disabled={disabled}
        onPress={onOpen ?? (() => setIsOpen(true))}
        style={({ pressed }) => [
          styles.box,
          fieldState.invalid && styles.invalid,
          pressed && styles.pressed,
          disabled && styles.disabled,
        ]}
      >
        <Text
          color={selectedOption ? "default" : "muted"}
          numberOfLines={3}
          style={[styles.value, styles.selectValue]}
        >
          {valueText}
        </Text>
        {!disabled && <Icon icon={ChevronDown} size="sm" />}
      </Pressable>
      {isOpen && (
        <SelectSheet
          title={frameProps.label}
          options={options}
          value={selectedOption?.value}
          onClose={() => setIsOpen(false)}
          onSelect={(value) => {
            if (value === field.value) return;
            field.onChange(value);
            onChange?.(value);
          }}
        />
      )}
    </FieldFrame>
  );
}
