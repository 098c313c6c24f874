import { strToU8, zipSync } from 'fflate';
import { beforeEach, expect, test } from 'vitest';
import writeExcelFile from 'write-excel-file/node';

import { buildDocx, buildPdf } from '../../dev/seed/sample-files.ts';
import { createStaff } from '../factories/staff.ts';
import { setUpTestServer } from '../support/server.ts';

const OOXML = 'application/vnd.openxmlformats-officedocument';
const HEIC_BYTES = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic'.padEnd(512, '\0'), 'latin1');
const PPTX_BYTES = zipSync({
  '[Content_Types].xml': strToU8(
    `<Types><Override ContentType="${OOXML}.presentationml.presentation.main+xml"/></Types>`,
  ),
});

/** A compound file header and a directory with one stream. The root entry has no CLSID. */
function buildCompoundFile(streamName: string, directorySector = 0) {
  const bytes = Buffer.alloc(1024);
  bytes.write('d0cf11e0a1b11ae1', 'hex');
  bytes.writeUInt16LE(9, 30);
  bytes.writeUInt32LE(directorySector, 48);
  bytes.write(streamName, 640, 'utf16le');
  bytes.writeUInt8(2, 640 + 66);
  return bytes;
}

const server = setUpTestServer();
let api;

beforeEach(async () => {
  api = await server.signIn(await createStaff(server.database));
});

test.each([
  ['application/pdf', buildPdf('Syllabus', [])],
  [`${OOXML}.wordprocessingml.document`, buildDocx('Syllabus', [])],
  [`${OOXML}.spreadsheetml.sheet`, await writeExcelFile([['Student']]).toBuffer()],
  [`${OOXML}.presentationml.presentation`, PPTX_BYTES],
  ['application/msword', buildCompoundFile('WordDocument')],
  ['application/vnd.ms-excel', buildCompoundFile('Workbook')],
  ['application/vnd.ms-powerpoint', buildCompoundFile('PowerPoint Document')],
  ['image/heic', HEIC_BYTES],
])('%s is accepted', async (mimeType, content) => {
  expect(await api.uploadFile(content, 'file')).toMatchObject({ status: 201, body: { mimeType } });
});

test.each([
  ['a ZIP archive', zipSync({ 'notes.txt': strToU8('notes') })],
  ['an SVG image', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>')],
  ['a compound file without an Office stream', buildCompoundFile('Installer')],
  ['a compound file whose directory offset exceeds 2 GB', buildCompoundFile('', 5_000_000)],
])('%s is refused', async (_description, content) => {
  expect((await api.uploadFile(content, 'report.doc')).body.code).toBe('file_type_not_allowed');
});

test.each([
  ['Marks.XLSX', { mimeType: `${OOXML}.spreadsheetml.sheet` }],
  ['Marks.pdf', { code: 'file_type_not_allowed' }],
])('a password-protected Office file named %s gets %j', async (name, expectedBody) => {
  const response = await api.uploadFile(buildCompoundFile('EncryptedPackage'), name);
  expect(response.body).toMatchObject(expectedBody);
});
