import { createTestDevice, PHOTO } from '@/testing/createTestDevice';

import { startRuntime } from '../runtime';
import { describeError, isCancellation } from './errors';
import { uploadFile } from './transfer';

let files;
let runtime;

beforeEach(async () => {
  const { services } = await createTestDevice();
  files = services.files;
  runtime = await startRuntime(services);
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

function simulateMinuteLongUpload(progressIntervalMs) {
  files.uploadFile.mockImplementation(
    (_file, { signal, onProgress }) =>
      new Promise((resolve, reject) => {
        signal.addEventListener('abort', () => reject(new Error('Aborted')));
        setInterval(() => onProgress(0.5), progressIntervalMs);
        setTimeout(() => resolve({ status: 201, body: '{"id":"file-1"}' }), 60_000);
      }),
  );
}

test('an upload that keeps progressing outlasts the 15 s timeout', async () => {
  simulateMinuteLongUpload(14_000);
  const result = uploadFile(runtime, PHOTO);
  await jest.advanceTimersByTimeAsync(60_000);
  expect(await result).toEqual({ id: 'file-1' });
});

test('an upload that stalls for 15 s times out', async () => {
  simulateMinuteLongUpload(16_000);
  const message = uploadFile(runtime, PHOTO).catch(describeError);
  await jest.advanceTimersByTimeAsync(15_000);
  expect(await message).toBe('The server took too long to answer. Try again.');
});

test('a cancelled upload is not reported as a failure', async () => {
  simulateMinuteLongUpload(1000);
  const controller = new AbortController();
  const isCancelled = uploadFile(runtime, PHOTO, { signal: controller.signal }).catch(
    isCancellation,
  );
  await jest.advanceTimersByTimeAsync(2000);
  controller.abort();
  expect(await isCancelled).toBe(true);
});

test('a file over 20 MB is refused before it is sent', async () => {
  const message = await uploadFile(runtime, { ...PHOTO, sizeBytes: 20 * 1_048_576 + 1 }).catch(
    describeError,
  );
  expect(message).toContain('larger than 20 MB');
  expect(files.uploadFile).not.toHaveBeenCalled();
});

test.each([
  [
    422,
    '{"code":"file_type_not_allowed","message":""}',
    'Only PDF, Office and image files are accepted.',
  ],
  [502, '<html>Bad gateway</html>', 'The server is unavailable. Try again in a moment.'],
])(
  'status %i is an error, although the device resolves with it',
  async (status, body, expectedMessage) => {
    files.uploadFile.mockResolvedValue({ status, body });
    expect(await uploadFile(runtime, PHOTO).catch(describeError)).toBe(expectedMessage);
  },
);

test('a token of unknown age is refreshed before the upload', async () => {
  await uploadFile(runtime, PHOTO);
  expect(files.uploadFile.mock.calls[0][1].headers.Authorization).toBe('Bearer access-2');
});
