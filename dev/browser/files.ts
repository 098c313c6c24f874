import { create as createAxios } from 'axios';
import { fromByteArray } from 'base64-js';

import type { FileService, LocalFile } from '@/core/services';

import { httpAdapter } from './network';

const axios = createAxios({ adapter: httpAdapter });
const downloadNames = new Map<string, string>();

async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

export function pickFile(mimeTypes: string[]): Promise<LocalFile | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: mimeTypes.join(),
    });
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(
        file ? { uri: URL.createObjectURL(file), name: file.name, sizeBytes: file.size } : null,
      );
    };
    input.click();
  });
}

/** Stands in for the phone's viewer and share sheet. */
function saveToDisk(uri: string): Promise<void> {
  Object.assign(document.createElement('a'), {
    href: uri,
    download: downloadNames.get(uri),
  }).click();
  return Promise.resolve();
}

export const files: FileService = {
  pickFile,
  openFile: saveToDisk,
  shareFile: saveToDisk,

  async uploadFile({ uri, name }, { url, headers, signal, onProgress }) {
    const body = new FormData();
    body.append('name', name);
    body.append('file', await readBlob(uri));
    const { status, data } = await axios.post<string>(url, body, {
      headers,
      signal,
      responseType: 'text',
      validateStatus: null,
      onUploadProgress: ({ progress = 0 }) => onProgress(progress),
    });
    return { status, body: data };
  },

  async downloadFile(name, { url, headers, signal, onProgress }) {
    const { data } = await axios.get<Blob>(url, {
      headers,
      signal,
      responseType: 'blob',
      onDownloadProgress: ({ progress = 0 }) => onProgress(progress),
    });
    const uri = URL.createObjectURL(data);
    downloadNames.set(uri, name);
    return uri;
  },

  clearDownloads() {
    downloadNames.forEach((_name, uri) => URL.revokeObjectURL(uri));
    downloadNames.clear();
    return Promise.resolve();
  },

  async retainFile(file, retainedName) {
    const blob = await readBlob(file.uri);
    const uri = `data:${blob.type};base64,${fromByteArray(new Uint8Array(await blob.arrayBuffer()))}`;
    sessionStorage.setItem(retainedName, JSON.stringify({ ...file, uri }));
  },
  findRetainedFile: (retainedName) =>
    JSON.parse(sessionStorage.getItem(retainedName) ?? 'null') as LocalFile | null,
  deleteRetainedFile: (retainedName) => sessionStorage.removeItem(retainedName),
};
