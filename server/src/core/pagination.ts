import { z } from 'zod';

import { instantInputSchema } from './schemas.ts';

const DEFAULT_PAGE_SIZE = 20;
const MAX_PAGE_SIZE = 100;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** The sort key of a page's last row. */
type CursorKey = (string | number | boolean | Date)[];

function decodeCursor(cursor: string): unknown {
  try {
    return JSON.parse(Buffer.from(cursor, 'base64url').toString());
  } catch {
    // The key schema reports this as invalid input.
    return null;
  }
}

/** The `cursor` and `limit` of a list's query. `keySchema` is a tuple that parses the sort key. */
export function createPageQuerySchema<Key>(keySchema: z.ZodType<Key>): z.ZodObject<{
  cursor: z.ZodOptional<z.ZodType<Key, string>>;
  limit: z.ZodDefault<z.ZodCoercedNumber>;
}> {
  return z.object({
    cursor: z.string().max(2048).transform(decodeCursor).pipe(keySchema).optional(),
    limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
  });
}

/** For a list that is sorted by an instant, then by id. */
export const chronologicalPageQuerySchema = createPageQuerySchema(
  z.tuple([instantInputSchema, z.uuid()]),
);
export type ChronologicalPageQuery = z.infer<typeof chronologicalPageQuerySchema>;

export function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** `rows` come from a query limited to `limit + 1`; the extra row shows that a next page exists. */
export function buildPage<Row>(
  rows: Row[],
  limit: number,
  getKey: (row: Row) => CursorKey,
): Page<Row> {
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  const hasNextPage = rows.length > limit && lastItem !== undefined;
  return {
    items,
    nextCursor: hasNextPage
      ? Buffer.from(JSON.stringify(getKey(lastItem))).toString('base64url')
      : null,
  };
}
