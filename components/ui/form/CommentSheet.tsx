import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { FormSheet } from './FormSheet';
import { TextField } from './TextField';

const commentSchema = z.object({ comment: z.string().trim().min(1).max(2000) });

interface CommentSheetProps {
  title: string;
  label: string;
  submitLabel: string;
  onSubmit: (comment: string) => Promise<unknown>;
  onClose: () => void;
}

/** Asks for a required comment, as for a rejection. */
export function CommentSheet({ label, onSubmit, ...sheetProps }: CommentSheetProps): ReactNode {
  const form = useForm({ resolver: zodResolver(commentSchema), defaultValues: { comment: '' } });
  return (
    <FormSheet {...sheetProps} form={form} onSubmit={({ comment }) => onSubmit(comment)}>
      <TextField control={form.control} name="comment" label={label} multiline />
    </FormSheet>
  );
}
