import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { crc32, deflateSync } from 'node:zlib';

import escapeHtml from 'escape-html';
import { strToU8, zipSync } from 'fflate';

import type { Actor } from '../../src/core/actor.ts';
import type { AppContext } from '../../src/core/context.ts';
import type { StoredFile } from '../../src/domains/file/schemas.ts';
import { storeUpload } from '../../src/domains/file/service.ts';

const OOXML_SCHEMAS = 'http://schemas.openxmlformats.org';
const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
const PNG_8_BIT_RGB_FORMAT = Buffer.from([8, 2, 0, 0, 0]);

/** Builds one A4 page. The built-in fonts limit `title` and `lines` to ASCII. */
export function buildPdf(title: string, lines: string[]): Buffer {
  const quoteText = (text: string): string => `(${text.replace(/[\\()]/g, '\\$&')})`;
  const bodyText = lines.map((line) => `${quoteText(line)} '`).join('\n');
  const content = `BT /Title 20 Tf 64 770 Td ${quoteText(title)} Tj /Body 12 Tf 22 TL T*\n${bodyText}\nET`;
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
    '<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents 4 0 R /Resources << /Font << /Title 5 0 R /Body 6 0 R >> >> >>',
    `<< /Length ${content.length} >>\nstream\n${content}\nendstream`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica-Bold >>',
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>',
  ];
  let body = '%PDF-1.4\n';
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  for (const [index, object] of objects.entries()) {
    crossReferences += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  }
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`;
  return Buffer.from(body + crossReferences + trailer, 'latin1');
}

export function buildDocx(title: string, paragraphs: string[]): Uint8Array {
  const buildParagraph = (text: string, properties = ''): string =>
    `<w:p><w:r><w:rPr>${properties}</w:rPr><w:t>${escapeHtml(text)}</w:t></w:r></w:p>`;
  const heading = buildParagraph(title, '<w:b/><w:sz w:val="36"/>');
  const body = paragraphs.map((text) => buildParagraph(text)).join('');
  return zipSync({
    '[Content_Types].xml': strToU8(`<Types xmlns="${OOXML_SCHEMAS}/package/2006/content-types">
      <Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
      <Override PartName="/word/document.xml" ContentType="application/vnd.openxmlformats-officedocument.wordprocessingml.document.main+xml"/>
    </Types>`),
    '_rels/.rels': strToU8(`<Relationships xmlns="${OOXML_SCHEMAS}/package/2006/relationships">
      <Relationship Id="rId1" Type="${OOXML_SCHEMAS}/officeDocument/2006/relationships/officeDocument" Target="word/document.xml"/>
    </Relationships>`),
    'word/document.xml': strToU8(`<w:document xmlns:w="${OOXML_SCHEMAS}/wordprocessingml/2006/main">
      <w:body>${heading}${body}</w:body>
    </w:document>`),
  });
}

function encodeUint32(value: number): Buffer {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

function buildPngChunk(type: string, ...dataParts: Buffer[]): Buffer {
  const body = Buffer.concat([Buffer.from(type), ...dataParts]);
  return Buffer.concat([encodeUint32(body.length - type.length), body, encodeUint32(crc32(body))]);
}

/** Builds a square image. `getColor` maps coordinates from 0 to 1 to `0xRRGGBB`. */
export function buildPng(sizePx: number, getColor: (x: number, y: number) => number): Buffer {
  // Each row starts with its filter type, 0.
  const rowSizeBytes = 1 + 3 * sizePx;
  const pixels = Buffer.alloc(rowSizeBytes * sizePx);
  for (let row = 0; row < sizePx; row += 1) {
    for (let column = 0; column < sizePx; column += 1) {
      const color = getColor(column / sizePx, row / sizePx);
      pixels.writeUIntBE(color, row * rowSizeBytes + 1 + 3 * column, 3);
    }
  }
  return Buffer.concat([
    PNG_SIGNATURE,
    buildPngChunk('IHDR', encodeUint32(sizePx), encodeUint32(sizePx), PNG_8_BIT_RGB_FORMAT),
    buildPngChunk('IDAT', deflateSync(pixels)),
    buildPngChunk('IEND'),
  ]);
}

export async function uploadSampleFile(
  context: AppContext,
  actor: Actor,
  name: string,
  content: Uint8Array,
): Promise<StoredFile> {
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'rostra-seed-'));
  const temporaryPath = path.join(temporaryDirectory, 'content');
  try {
    await writeFile(temporaryPath, content);
    return await storeUpload(context, actor, { temporaryPath, name, sizeBytes: content.length });
  } finally {
    await rm(temporaryDirectory, { recursive: true });
  }
}
