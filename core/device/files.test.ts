import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { files } from './files';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn(async () => {}) }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  UploadType: { MULTIPART: 'multipart' },
  Directory: jest.fn(() => ({ create: jest.fn() })),
  File: Object.assign(jest.fn(), { downloadFileAsync: jest.fn(async () => ({})) }),
}));

test('an upload is multipart, with the display name as a text field', async () => {
  const upload = jest.fn();
  File.mockReturnValue({ upload });
  await files.uploadFile({ uri: 'file:///1f0c.pdf', name: 'Đề cương.pdf' }, { url: '/files' });
  expect(upload).toHaveBeenCalledWith(
    '/files',
    expect.objectContaining({ uploadType: 'multipart', parameters: { name: 'Đề cương.pdf' } }),
  );
});

test('a download name cannot leave the download directory', async () => {
  await files.downloadFile('../../rostra.db', { url: '/file' });
  expect(File).toHaveBeenCalledWith(expect.anything(), '_._.._rostra.db');
});

test('a download name has no character that java.net.URI rejects', async () => {
  await files.downloadFile('[CNTT] Đề cương | v2.pdf', { url: '/file' });
  expect(File).toHaveBeenCalledWith(expect.anything(), '_CNTT_ Đề cương _ v2.pdf');
});

test('a long download name fits in 255 bytes and keeps its extension', async () => {
  await files.downloadFile(`${'ề'.repeat(200)}.pdf`, { url: '/file' });
  expect(File).toHaveBeenCalledWith(expect.anything(), `${'ề'.repeat(81)}.pdf`);
});

test('iOS opens a file through the share sheet', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  await files.openFile('file:///a.pdf', 'application/pdf');
  expect(shareAsync).toHaveBeenCalledWith('file:///a.pdf', { mimeType: 'application/pdf' });
});

test('Android opens a content URI with a read grant', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  File.mockReturnValue({ contentUri: 'content://a.pdf' });
  startActivityAsync.mockResolvedValue({});
  await files.openFile('file:///a.pdf', 'application/pdf');
  expect(startActivityAsync).toHaveBeenCalledWith('android.intent.action.VIEW', {
    data: 'content://a.pdf',
    type: 'application/pdf',
    flags: 1,
  });
});

test('Android without a viewer falls back to the share sheet', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  startActivityAsync.mockRejectedValue(new Error('No activity found'));
  await files.openFile('file:///a.pdf', 'application/pdf');
  expect(shareAsync).toHaveBeenCalled();
});
