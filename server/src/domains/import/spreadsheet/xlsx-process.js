// The child process of xlsx.ts. It is JavaScript so that Node runs it without a loader.
import { readFile } from 'node:fs/promises';
import process from 'node:process';

import { unzipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/node';

const ROWS_PER_MESSAGE = 250;

/**
 * Resolves once the channel has taken `message`, so that rows do not queue in memory.
 * @param {import('./xlsx.ts').ReaderMessage} message
 */
function sendMessage(message) {
  return new Promise((resolve) => process.send?.(message, resolve));
}

/**
 * Adds up the sizes in the archive's directory, without inflating an entry.
 * @param {Uint8Array} archive
 */
function measureUnpackedBytes(archive) {
  let byteCount = 0;
  unzipSync(archive, {
    filter: ({ originalSize }) => {
      byteCount += originalSize;
      return false;
    },
  });
  return byteCount;
}

/**
 * @param {string} filePath
 * @param {number} maxUnpackedBytes
 */
async function sendWorkbook(filePath, maxUnpackedBytes) {
  const archive = await readFile(filePath);
  if (measureUnpackedBytes(archive) > maxUnpackedBytes) return sendMessage({ type: 'too_large' });
  for (const { sheet, data } of await readXlsxFile(archive)) {
    for (let index = 0; index < data.length; index += ROWS_PER_MESSAGE) {
      const rows = data.slice(index, index + ROWS_PER_MESSAGE);
      await sendMessage({ type: 'rows', sheet, firstRowNumber: index + 1, rows });
    }
  }
  return sendMessage({ type: 'end' });
}

const [filePath = '', maxUnpackedBytes] = process.argv.slice(2);
await sendWorkbook(filePath, Number(maxUnpackedBytes)).catch((error) =>
  sendMessage({ type: 'unreadable', reason: String(error) }),
);
