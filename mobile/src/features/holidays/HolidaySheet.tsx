import { zodResolver } from "@hookform/resolvers/zod";
import { holidayFieldsSchema, type HolidayFields } from "@hourtide/domain";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useActions, useMembership } from "../../store";
import {
  Button,
  DateTimeField,
  Row,
  Sheet,
  showErrorToast,
  showToast,
  TextField,
  useConfirm,
  useFormSubmit,
} from "../../ui";

/** A holiday without an `id` is new. */
export type HolidayDraft = HolidayFields & { id?: string };

interface HolidaySheetProps {
  holiday: HolidayDraft;
  onSaved: (holiday: HolidayFields) => void;
  onClose: () => void;
}

export function HolidaySheet({
  holiday: { id, date, name },
  onSaved,
  onClose,
}: HolidaySheetProps): ReactNode {
  const { companyId } = useMembership();
  const { saveHoliday, deleteHoliday } = useActions();
  const confirm = useConfirm();
  const form = useForm({
    resolver: zodResolver(holidayFieldsSchema),
    defaultValues: { date, name },
  });
  const { isDirty } = form.formState;

  const { submit, isSubmitting, error } = useFormSubmit(form, async (fields) => {
    await saveHoliday(companyId, { ...fields, id });
    showToast("Holiday saved");
    onSaved(fields);
    onClose();
  });

  async function confirmDeletion(holidayId: string): Promise<void> {
    const isConfirmed = await confirm({
      title: "Delete this holiday?",
      message: name,
      confirmLabel: "Delete",
      destructive: true,
    });
    if (!isConfirmed) return;
    await deleteHoliday(companyId, holidayId);
    showToast("Holiday deleted");
    onClose();
  }

  return (
    <Sheet
      title={id ? "Edit holiday" : "Add holiday"}
      isDirty={isDirty}
      error={error}
      onClose={onClose}
      footer={
        <Row wrap>
          {id && (
            <Button
              label="Delete"
              variant="dangerSoft"
              fill
              onPress={() => confirmDeletion(id).catch(showErrorToast)}
            />
          )}
          <Button label="Save" fill loading={isSubmitting} onPress={submit} />
        </Row>
      }
    >
      <DateTimeField control={form.control} name="date" label="Date" mode="date" />
      <TextField
        control={form.control}
        name="name"
        label="Name"
        hint="Only you see it. To be off work that day, request time off."
        returnKeyType="done"
        onSubmitEditing={submit}
      />
    </Sheet>
  );
}
