import { setImmediate } from 'node:timers/promises';

import { decode, Parser } from 'saxen';
import { type Entry, fromBufferPromise, type ZipFile } from 'yauzl';

import { createLimitError, MAX_UNPACKED_SIZE_MB } from '../../limits.ts';

const MAX_ENTRY_COUNT = 10_000;
/** The parser scans an unfinished token again with each chunk. A cell holds 32,767 characters. */
const MAX_TOKEN_LENGTH = 1_048_576;

/** The values still have their XML entities. */
export type Attributes = Partial<Record<string, string>>;

/** Element names come without their namespace prefix. */
interface XmlHandlers {
  openElement?: (name: string, getAttributes: () => Attributes) => void;
  /** `text` is the content of an element that has no children. */
  closeElement?: (name: string, text: string) => void;
}

function removePrefix(name: string): string {
  return name.slice(name.indexOf(':') + 1);
}

function createParser({ openElement, closeElement }: XmlHandlers): Parser {
  let text = '';
  return new Parser()
    .on('openTag', (name, getAttributes) => {
      text = '';
      openElement?.(removePrefix(name), getAttributes);
    })
    .on('text', (value) => (text += decode(value)))
    .on('cdata', (value) => (text += value))
    .on('closeTag', (name) => closeElement?.(removePrefix(name), text));
}

/** A ZIP file of XML parts. */
export class XmlArchive {
  private constructor(
    private readonly zipFile: ZipFile,
    private readonly entriesByPath: Map<string, Entry>,
  ) {}

  /** The limit is checked on the declared sizes, which yauzl enforces as it inflates. */
  static async openBuffer(bytes: Buffer): Promise<XmlArchive> {
    const zipFile = await fromBufferPromise(bytes);
    if (zipFile.entryCount > MAX_ENTRY_COUNT) {
      throw new Error(`entryCount exceeds ${MAX_ENTRY_COUNT}`);
    }
    const entriesByPath = new Map<string, Entry>();
    let unpackedBytes = 0;
    for await (const entry of zipFile.eachEntry()) {
      entriesByPath.set(`/${entry.fileName.toLowerCase()}`, entry);
      unpackedBytes += entry.uncompressedSize;
    }
    if (unpackedBytes > MAX_UNPACKED_SIZE_MB * 1_048_576) {
      throw createLimitError('import_unpacked_too_large');
    }
    return new XmlArchive(zipFile, entriesByPath);
  }

  /** `partPath` is absolute, and its letter case is ignored. */
  hasPart(partPath: string): boolean {
    return this.entriesByPath.has(partPath.toLowerCase());
  }

  /** Inflates and parses a chunk at a time, so that other requests are served in between. */
  async parsePart(partPath: string, { openElement, closeElement }: XmlHandlers): Promise<void> {
    const entry = this.entriesByPath.get(partPath.toLowerCase());
    if (!entry) throw new Error(`${partPath} is missing`);
    let unclosedLength = 0;
    const parser = createParser({
      openElement,
      closeElement: (name, text) => {
        unclosedLength = 0;
        closeElement?.(name, text);
      },
    });
    const stream = await this.zipFile.openReadStreamPromise(entry);
    for await (const chunk of stream.setEncoding('utf8') as AsyncIterable<string>) {
      unclosedLength += chunk.length;
      parser.write(chunk);
      if (unclosedLength > MAX_TOKEN_LENGTH) {
        throw new Error(`${partPath} has a token of over ${MAX_TOKEN_LENGTH} characters`);
      }
      await setImmediate();
    }
    parser.end();
  }
}
