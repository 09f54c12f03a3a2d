import { zodResolver } from "@hookform/resolvers/zod";
import { noteSchema, REFUSAL_MESSAGES } from "@hourtide/domain";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";
import { Button } from "../Button";
import { TextField } from "../fields/TextField";
import { useFormSubmit } from "../fields/useFormSubmit";
import { Text } from "../Text";
import { Sheet } from "./Sheet";

const optionalCommentSchema = z.object({ comment: noteSchema });
const requiredCommentSchema = z.object({
  comment: noteSchema.min(1, REFUSAL_MESSAGES["comment-required"]),
});

interface CommentSheetProps {
  title: string;
  message?: string;
  submitLabel: string;
  required?: boolean;
  destructive?: boolean;
  /** If it rejects, the sheet shows the error and keeps the comment; otherwise `onClose` follows. */
  onSubmit: (comment: string) => Promise<unknown>;
  onClose: () => void;
}

export function CommentSheet({
  title,
  message,
  submitLabel,
  required,
  destructive,
  onSubmit,
  onClose,
}: CommentSheetProps): ReactNode {
  const form = useForm({
    resolver: zodResolver(required ? requiredCommentSchema : optionalCommentSchema),
    defaultValues: { comment: "" },
  });
  const { isDirty } = form.formState;

  const { submit, isSubmitting, error } = useFormSubmit(form, async ({ comment }) => {
    await onSubmit(comment);
    onClose();
  });

  return (
    <Sheet
      title={title}
      isDirty={isDirty}
      error={error}
      onClose={onClose}
      footer={
        <Button
          label={submitLabel}
          variant={destructive ? "danger" : "primary"}
          loading={isSubmitting}
          onPress={submit}
        />
      }
    >
      {message ? <Text color="muted">{message}</Text> : null}
      <TextField
        control={form.control}
        name="comment"
        label="Comment"
        optional={!required}
        multiline
        autoFocus={required}
      />
    </Sheet>
  );
}
