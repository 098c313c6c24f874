import { and, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

/**
 * Matches text that contains every word of `search`, ignoring case and accents. A trigram index
 * on `normalize_search_text(text)` serves it.
 */
export function matchSearchWords(text: SQLWrapper, search = ''): SQL | undefined {
  const patterns = search
    .split(/\s+/)
    .filter(Boolean)
    .map((word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`);
  return and(
    ...patterns.map(
      (pattern) => sql`normalize_search_text(${text}) like normalize_search_text(${pattern})`,
    ),
  );
}

/** Compares by the Vietnamese alphabet, which also orders English text correctly. */
export function collateAlphabetically(text: SQLWrapper): SQL {
  return sql`${text} collate "vi-x-icu"`;
}
