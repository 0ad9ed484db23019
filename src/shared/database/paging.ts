import { desc, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

export const PAGE_SIZE = 48;

/** `infiniteQueryOptions` of an endpoint whose page parameter is a row offset. */
export const OFFSET_PAGING = {
  initialPageParam: 0,
  getNextPageParam: (lastPage: unknown[], _pages: unknown[], lastOffset: number) =>
    lastPage.length < PAGE_SIZE ? undefined : lastOffset + PAGE_SIZE
};

/** The rowid breaks ties; the index on `timeColumn` holds it too, so SQLite sorts nothing. */
export function orderNewestFirst(timeColumn: SQLiteColumn): SQL[] {
  return [desc(timeColumn), sql`${timeColumn.table}.rowid desc`];
}
