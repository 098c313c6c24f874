import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

import { createDocument, type Document } from '@/core/api/generated';
import { generateUuid } from '@/core/device/identifiers';
import type { LocalFile } from '@/core/services';

import { type Upload, useUpload } from '../file/useUpload';

interface UploadAttempt {
  file: LocalFile;
  course: string | null;
  idempotencyKey: string;
}

export interface DocumentUpload extends Omit<Upload, 'startUpload'> {
  failure: { fileName: string; error: Error } | null;
  uploadDocument: (file: LocalFile, course: string | null) => void;
  retryUpload: () => void;
  dismissFailure: () => void;
}

/** Sends a file, then creates its document. A retry repeats only the step that failed. */
export function useDocumentUpload(onUploaded: (document: Document) => void): DocumentUpload {
  const { progress, startUpload, ...upload } = useUpload();
  const storedFileIdRef = useRef<string>(undefined);

  async function sendDocument({ file, ...body }: UploadAttempt): Promise<void> {
    const fileId = storedFileIdRef.current ?? (await startUpload(file))?.id;
    if (fileId === undefined) return;
    storedFileIdRef.current = fileId;
    const { data: document } = await createDocument({ body: { ...body, fileId } });
    onUploaded(document);
  }

  const {
    mutate,
    reset,
    variables: attempt,
    isPending,
    error,
  } = useMutation({ mutationFn: sendDocument });

  return {
    ...upload,
    progress: progress ?? (isPending ? { fileName: attempt.file.name, fraction: 1 } : null),
    failure: error && { fileName: attempt.file.name, error },
    uploadDocument: (file, course) => {
      storedFileIdRef.current = undefined;
      mutate({ file, course, idempotencyKey: generateUuid() });
    },
    retryUpload: () => attempt && mutate(attempt),
    dismissFailure: reset,
  };
}
