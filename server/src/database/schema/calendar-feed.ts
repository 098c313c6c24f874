import { pgTable, text, uuid } from 'drizzle-orm/pg-core';

import type { Language } from '../../core/language.ts';
import { timestampWithZone } from '../columns.ts';
import { staff } from './staff.ts';

/** The credential in a calendar feed's URL. A person has at most one. */
export const feedTokens = pgTable('feed_tokens', {
  staffId: uuid()
    .primaryKey()
    .references(() => staff.id),
  tokenHash: text().notNull().unique('feed_tokens_hash_unique'),
  /** The owner's language at creation; a calendar service does not send it. */
  language: text().$type<Language>().notNull(),
  createdAt: timestampWithZone().notNull(),
  lastUsedAt: timestampWithZone(),
});

export type FeedTokenRow = typeof feedTokens.$inferSelect;
