import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { downloadFile } from '@/core/api/transfer';
import { useRuntime } from '@/core/runtime';

interface RemoteFile {
  /** The API path that serves the content. */
  path: string;
  name: string;
  mimeType: string;
}

/** Downloads a file, then hands it to the phone's viewer or share sheet. */
export function useOpenFile(
  action: 'openFile' | 'shareFile' = 'openFile',
): UseMutationResult<void, Error, RemoteFile> {
  const runtime = useRuntime();
  return useMutation({
    meta: { invalidatesQueries: false },
    mutationFn: async ({ path, name, mimeType }) => {
      const uri = await downloadFile(runtime, path, name);
      await runtime.services.files[action](uri, mimeType);
    },
  });
}
