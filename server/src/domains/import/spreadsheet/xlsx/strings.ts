import { createLimitError, MAX_CELL_COUNT } from '../../limits.ts';
import type { XmlArchive } from './archive.ts';

/** XLSX writes a character that XML forbids as its code: `_x000D_` is a carriage return. */
export function unescapeText(text: string): string {
  return text.replace(/_x([\dA-Fa-f]{4})_/g, (_escape, code: string) =>
    String.fromCharCode(Number.parseInt(code, 16)),
  );
}

/** Joins the runs of a formatted string, without its phonetic guides (`rPh`). */
export class RichTextBuilder {
  private text = '';
  private isInPhoneticRun = false;

  openElement(name: string): void {
    if (name === 'rPh') this.isInPhoneticRun = true;
  }

  closeElement(name: string, text: string): void {
    if (name === 'rPh') this.isInPhoneticRun = false;
    else if (name === 't' && !this.isInPhoneticRun) this.text += unescapeText(text);
  }

  /** Returns the string, and starts the next one. */
  takeText(): string {
    const { text } = this;
    this.text = '';
    return text;
  }
}

export async function readSharedStrings(archive: XmlArchive, partPath: string): Promise<string[]> {
  const strings: string[] = [];
  const builder = new RichTextBuilder();
  await archive.parsePart(partPath, {
    openElement: (name) => builder.openElement(name),
    closeElement(name, text) {
      if (name !== 'si') return builder.closeElement(name, text);
      strings.push(builder.takeText());
      if (strings.length > MAX_CELL_COUNT) throw createLimitError('import_too_many_cells');
    },
  });
  return strings;
}
