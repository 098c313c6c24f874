import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths, UploadType } from 'expo-file-system';
import { Image } from 'expo-image';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { FileService } from '../services';

const FLAG_GRANT_READ_URI_PERMISSION = 1;
const DOWNLOAD_DIRECTORY_NAME = 'downloads';
/** A file name has at most 255 bytes, and a Vietnamese letter takes up to 3. */
const MAX_FILE_NAME_LENGTH = 85;
/** Truncation could split an emoji's surrogate pair. */
const SURROGATE_PATTERN = /[\ud800-\udfff]/g;

/**
 * `name` is another user's text, so it must not act as a path. Android also parses it with
 * `java.net.URI`, which rejects brackets and other characters that expo-file-system leaves unescaped.
 */
function sanitizeFileName(name: string): string {
  return name
    .replace(SURROGATE_PATTERN, '')
    .slice(-MAX_FILE_NAME_LENGTH)
    .replace(/^\.|[/\\:%#?[\]|^]/g, '_');
}

function computeFraction(byteCount: number, totalBytes: number): number {
  return totalBytes > 0 ? byteCount / totalBytes : 0;
}

function shareFile(uri: string, mimeType: string): Promise<void> {
  return shareAsync(uri, { mimeType });
}

export const files: FileService = {
  shareFile,

  async pickFile(mimeTypes) {
    const asset = (await getDocumentAsync({ type: mimeTypes })).assets?.[0];
    return asset ? { uri: asset.uri, name: asset.name, sizeBytes: new File(asset.uri).size } : null;
  },

  uploadFile: ({ uri, name }, { url, headers, signal, onProgress }) =>
    new File(uri).upload(url, {
      uploadType: UploadType.MULTIPART,
      // An iOS background session waits for connectivity instead of failing.
      sessionType: 'foreground',
      fieldName: 'file',
      parameters: { name },
      headers,
      signal,
      onProgress: ({ bytesSent, totalBytes }) => onProgress(computeFraction(bytesSent, totalBytes)),
    }),

  async downloadFile(name, { url, headers, signal, onProgress }) {
    const directory = new Directory(Paths.cache, DOWNLOAD_DIRECTORY_NAME);
    directory.create({ idempotent: true });
    const destination = new File(directory, sanitizeFileName(name));
    const file = await File.downloadFileAsync(url, destination, {
      idempotent: true,
      headers,
      signal,
      onProgress: ({ bytesWritten, totalBytes }) =>
        onProgress(computeFraction(bytesWritten, totalBytes)),
    });
    return file.uri;
  },

  async openFile(uri, mimeType) {
    if (Platform.OS !== 'android') return shareFile(uri, mimeType);
    const intent = {
      data: new File(uri).contentUri,
      type: mimeType,
      flags: FLAG_GRANT_READ_URI_PERMISSION,
    };
    // The intent is rejected when no installed app can view the type.
    await startActivityAsync('android.intent.action.VIEW', intent).catch(() =>
      shareFile(uri, mimeType),
    );
  },

  async clearDownloads() {
    const directory = new Directory(Paths.cache, DOWNLOAD_DIRECTORY_NAME);
    if (directory.exists) directory.delete();
    await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
  },

  retainFile: ({ uri }, retainedName) => new File(uri).copy(new File(Paths.document, retainedName)),

  findRetainedFile(retainedName) {
    const file = new File(Paths.document, retainedName);
    return file.exists ? { uri: file.uri, name: retainedName, sizeBytes: file.size } : null;
  },

  deleteRetainedFile(retainedName) {
    const file = new File(Paths.document, retainedName);
    if (file.exists) file.delete();
  },
};
