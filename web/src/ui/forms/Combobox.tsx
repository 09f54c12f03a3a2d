import { autoUpdate, flip, offset, size, useFloating } from "@floating-ui/react-dom";
import { useCombobox } from "downshift";
import { Check, ChevronsUpDown } from "lucide-react";
import { useState, type ReactElement, type Ref } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { formatCount } from "../formatCount";
import { useSearch } from "../useSearch";
import { Field, type BoundFieldProps, type FieldLabelProps } from "./Field";

const MAX_VISIBLE_OPTION_COUNT = 50;

export interface ComboboxOption {
  value: string;
  label: string;
  /** A second line, which is searched too. */
  detail?: string;
}

interface ComboboxProps extends FieldLabelProps {
  options: readonly ComboboxOption[];
  /** A value that no option has shows the placeholder. */
  value: string;
  onChange: (value: string) => void;
  placeholder?: string;
  ref?: Ref<HTMLInputElement>;
}

const POPUP_MIDDLEWARE = [
  offset(6),
  flip({ padding: 12 }),
  size({
    padding: 12,
    apply: ({ rects, availableHeight, elements }) => {
      elements.floating.style.width = `${rects.reference.width}px`;
      elements.floating.style.maxHeight = `min(19rem, ${availableHeight}px)`;
    },
  }),
];

function getOptionText({ label, detail = "" }: ComboboxOption): string {
  return `${label} ${detail}`;
}

/** A searchable select. It draws only the first matches, so a long list costs no more. */
export function Combobox({
  options,
  value,
  onChange,
  placeholder = "Type to search",
  ref,
  ...labelProps
}: ComboboxProps): ReactElement {
  // Null until the user types, so that opening the list shows every option.
  const [searchText, setSearchText] = useState<string | null>(null);
  const matches = useSearch(options, getOptionText, searchText ?? "");
  const visibleOptions = matches.slice(0, MAX_VISIBLE_OPTION_COUNT);
  const hiddenCount = matches.length - visibleOptions.length;
  const selectedOption = options.find((option) => option.value === value) ?? null;

  const { isOpen, highlightedIndex, getInputProps, getMenuProps, getItemProps } = useCombobox({
    items: visibleOptions,
    selectedItem: selectedOption,
    inputValue: searchText ?? selectedOption?.label ?? "",
    itemToKey: (option) => option?.value,
    itemToString: (option) => option?.label ?? "",
    // Typing highlights the first match, which Enter or Tab then selects.
    stateReducer: (_state, { type, changes }) =>
      type === useCombobox.stateChangeTypes.InputChange
        ? { ...changes, highlightedIndex: 0 }
        : changes,
    onSelectedItemChange: ({ selectedItem }) => {
      if (selectedItem) onChange(selectedItem.value);
    },
    onIsOpenChange: (changes) => {
      if (!changes.isOpen) setSearchText(null);
    },
  });
  const { refs, floatingStyles } = useFloating({
    // A fixed position lets the list extend beyond a dialog's scrolling content.
    strategy: "fixed",
    placement: "bottom-start",
    middleware: POPUP_MIDDLEWARE,
    whileElementsMounted: autoUpdate,
  });
  const inputProps = getInputProps({
    ref,
    "aria-labelledby": undefined,
    onChange: (event) => setSearchText(event.currentTarget.value),
    onFocus: (event) => event.currentTarget.select(),
  });
  const menuProps = getMenuProps({ "aria-label": labelProps.label });

  return (
    <Field {...labelProps}>
      {(attributes) => (
        <div ref={refs.setReference} className="relative flex items-center">
          <input
            {...inputProps}
            {...attributes}
            placeholder={placeholder}
            className="control truncate pr-10"
          />
          <ChevronsUpDown className="pointer-events-none absolute right-3.5 size-4.5 text-text-muted" />
          <div
            ref={isOpen ? refs.setFloating : null}
            style={floatingStyles}
            hidden={!isOpen}
            className="popup flex flex-col"
          >
            <ul {...menuProps} className="overflow-y-auto">
              {isOpen &&
                visibleOptions.map((option, index) => (
                  <li
                    key={option.value}
                    {...getItemProps({ item: option, index })}
                    data-highlighted={index === highlightedIndex || undefined}
                    className="popup-item"
                  >
                    <div className="min-w-0 flex-1">
                      <p className="font-medium">{option.label}</p>
                      <p className="text-caption text-text-muted">{option.detail}</p>
                    </div>
                    {option.value === value && <Check className="size-4.5 shrink-0 text-primary" />}
                  </li>
                ))}
            </ul>
            <p className="px-3 py-2 text-caption text-text-muted empty:hidden">
              {matches.length === 0 && "Nothing matches."}
              {hiddenCount > 0 && `${formatCount(hiddenCount)} more. Type to narrow the list.`}
            </p>
          </div>
        </div>
      )}
    </Field>
  );
}

export function ComboboxField<Values extends FieldValues, Output>({
  control,
  name,
  ...comboboxProps
}: BoundFieldProps<Values, Output> & Pick<ComboboxProps, "options" | "placeholder">): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return <Combobox {...comboboxProps} {...field} error={fieldState.error?.message} />;
}
