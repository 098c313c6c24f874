import { useEffect, useRef, useState } from 'react';

import { isCancellation } from '@/core/api/errors';
import type { StoredFile } from '@/core/api/generated';
import { requireAllowedFileSize, uploadFile } from '@/core/api/transfer';
import { useRuntime } from '@/core/runtime';
import type { LocalFile } from '@/core/services';

import { ALLOWED_MIME_TYPES, requireAllowedExtension } from './fileTypes';

export interface UploadProgress {
  fileName: string;
  fraction: number;
}

export interface Upload {
  /** Null while no upload is running. */
  progress: UploadProgress | null;
  /** Resolves with null when the user cancels. Throws for a refused size or type. */
  pickAllowedFile: () => Promise<LocalFile | null>;
  /** Resolves with null when the user cancels. */
  startUpload: (file: LocalFile) => Promise<StoredFile | null>;
  cancelUpload: () => void;
}

/** One upload at a time, cancelled when the component unmounts. */
export function useUpload(): Upload {
  const runtime = useRuntime();
  const controllerRef = useRef<AbortController>(null);
  const [progress, setProgress] = useState<UploadProgress | null>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function pickAllowedFile(): Promise<LocalFile | null> {
    const file = await runtime.services.files.pickFile(ALLOWED_MIME_TYPES);
    if (!file) return null;
    requireAllowedFileSize(file);
    requireAllowedExtension(file);
    return file;
  }

  async function startUpload(file: LocalFile): Promise<StoredFile | null> {
    const onProgress = (fraction: number): void => setProgress({ fileName: file.name, fraction });
    controllerRef.current = new AbortController();
    onProgress(0);
    try {
      return await uploadFile(runtime, file, { signal: controllerRef.current.signal, onProgress });
    } catch (error) {
      if (isCancellation(error)) return null;
      throw error;
    } finally {
      setProgress(null);
    }
  }

  return {
    progress,
    pickAllowedFile,
    startUpload,
    cancelUpload: () => controllerRef.current?.abort(),
  };
}
