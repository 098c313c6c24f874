import { decode } from 'saxen';

import { listIntegers } from '../../collections.ts';
import type { XmlArchive } from './archive.ts';

/** The date and time formats that need no `numFmt`, including the East Asian and Thai ones. */
const BUILT_IN_DATE_FORMAT_IDS = new Set([
  ...listIntegers(14, 22),
  ...listIntegers(27, 36),
  ...listIntegers(45, 47),
  ...listIntegers(50, 58),
  ...listIntegers(71, 81),
]);

/** Quoted or escaped text, padding, and a colour, locale or condition. `[h]` is elapsed time. */
const FORMAT_LITERAL_PATTERN = /"[^"]*"|[\\_*].|\[(?![hms]+\])[^[\]]*\]/gi;

function isDateFormat(formatCode: string): boolean {
  const words = formatCode.replace(FORMAT_LITERAL_PATTERN, ' ').match(/[a-z]+/gi) ?? [];
  return words.some((word) => /^[dmyhs]+$/i.test(word));
}

/** A date is stored as a number. Returns the indexes of the cell styles that mark one. */
export async function readDateStyleIndexes(
  archive: XmlArchive,
  partPath: string,
): Promise<Set<number>> {
  const dateFormatIds = new Set(BUILT_IN_DATE_FORMAT_IDS);
  const styleIndexes = new Set<number>();
  let styleCount = 0;
  // Named styles and conditional formats have `xf` and `numFmt` elements too.
  let listName: string | undefined;
  await archive.parsePart(partPath, {
    openElement(name, getAttributes) {
      const { numFmtId, formatCode = '' } = getAttributes();
      if (name === 'numFmts' || name === 'cellXfs') {
        listName = name;
      } else if (name === 'numFmt' && listName === 'numFmts') {
        if (isDateFormat(decode(formatCode))) dateFormatIds.add(Number(numFmtId));
        else dateFormatIds.delete(Number(numFmtId));
      } else if (name === 'xf' && listName === 'cellXfs') {
        if (dateFormatIds.has(Number(numFmtId))) styleIndexes.add(styleCount);
        styleCount += 1;
      }
    },
    closeElement(name) {
      if (name === listName) listName = undefined;
    },
  });
  return styleIndexes;
}
