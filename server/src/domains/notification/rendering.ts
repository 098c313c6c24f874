import type { Reader } from './kinds/definition.ts';
import { notificationKinds } from './kinds/index.ts';
import type { StoredNotification } from './repository.ts';
import type { Notification } from './schemas.ts';

/** Keeps a push within the size of a NOTIFY payload, and a feed row short. */
const MAX_TEXT_LENGTH = 280;

const kindsByName = new Map(notificationKinds.map((kind) => [kind.name, kind]));

function shortenText(text: string): string {
  const line = text.replace(/\s+/g, ' ');
  const characters = [...line];
  return characters.length > MAX_TEXT_LENGTH
    ? `${characters.slice(0, MAX_TEXT_LENGTH).join('')}…`
    : line;
}

export function renderNotification(row: StoredNotification, reader: Reader): Notification {
  const { id, staffId, refType, refId, read, createdAt } = row;
  const kind = kindsByName.get(row.kind);
  if (!kind) throw new Error(`Notification ${id} has the unknown kind ${row.kind}`);
  const { title, body } = kind.renderText(kind.parametersSchema.parse(row.parameters), reader);
  return {
    id,
    staffId,
    kind: kind.name,
    refType,
    refId,
    title: shortenText(title),
    body: shortenText(body),
    read,
    createdAt,
  };
}
