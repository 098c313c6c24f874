import path from 'node:path/posix';

import { decode } from 'saxen';

import type { XmlArchive } from './archive.ts';

interface Relationship {
  /** The last segment of the type's URL, which the strict and transitional formats share. */
  type: string;
  partPath: string;
}

interface Manifest {
  /** In the order of the workbook's tabs. */
  sheetNamesByPath: Map<string, string>;
  sharedStringsPath: string | undefined;
  stylesPath: string | undefined;
  /** Dates count from 1904, as in workbooks from older Macs, instead of 1900. */
  isDate1904: boolean;
}

async function readRelationships(archive: XmlArchive): Promise<Map<string, Relationship>> {
  const relationshipsById = new Map<string, Relationship>();
  await archive.parsePart('/xl/_rels/workbook.xml.rels', {
    openElement(name, getAttributes) {
      if (name !== 'Relationship') return;
      const { Id: id = '', Type: typeUrl = '', Target: target = '' } = getAttributes();
      const partPath = path.resolve('/xl', decode(target));
      relationshipsById.set(id, { type: path.basename(typeUrl), partPath });
    },
  });
  return relationshipsById;
}

/** Locates the parts of a workbook. */
export async function readManifest(archive: XmlArchive): Promise<Manifest> {
  const relationshipsById = await readRelationships(archive);
  const findOptionalPart = (partType: string): string | undefined =>
    [...relationshipsById.values()].find(
      ({ type, partPath }) => type === partType && archive.hasPart(partPath),
    )?.partPath;

  const manifest: Manifest = {
    sheetNamesByPath: new Map(),
    sharedStringsPath: findOptionalPart('sharedStrings'),
    stylesPath: findOptionalPart('styles'),
    isDate1904: false,
  };
  await archive.parsePart('/xl/workbook.xml', {
    openElement(name, getAttributes) {
      const attributes = getAttributes();
      if (name === 'workbookPr') {
        manifest.isDate1904 ||= attributes.date1904 === '1' || attributes.date1904 === 'true';
      } else if (name === 'sheet') {
        const [, id = ''] = Object.entries(attributes).find(([key]) => key.endsWith(':id')) ?? [];
        const relationship = relationshipsById.get(id);
        if (relationship?.type !== 'worksheet') return;
        manifest.sheetNamesByPath.set(relationship.partPath, decode(attributes.name ?? ''));
      }
    },
  });
  return manifest;
}
