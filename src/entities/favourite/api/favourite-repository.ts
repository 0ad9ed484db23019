import { and, eq } from 'drizzle-orm';

import { matchesSpeciesWord } from '@/entities/record-owner/model';
import type { Catalog } from '@/shared/content';
import { getSearchWords, orderNewestFirst, schema, type Orm } from '@/shared/database';

const { favourites } = schema;

export type Favourite = typeof favourites.$inferSelect;

/** Not paged: there is at most one row per species. */
export function listFavourites(orm: Orm, catalog: Catalog, searchText: string) {
  const conditions = getSearchWords(searchText).map((word) =>
    matchesSpeciesWord(catalog, favourites.speciesId, word)
  );
  return orm
    .select()
    .from(favourites)
    .where(and(...conditions))
    .orderBy(...orderNewestFirst(favourites.addedAt));
}

export async function insertFavourite(orm: Orm, favourite: Favourite): Promise<null> {
  await orm.insert(favourites).values(favourite).onConflictDoNothing();
  return null;
}

export async function deleteFavourite(orm: Orm, speciesId: string): Promise<Favourite | null> {
  const rows = await orm.delete(favourites).where(eq(favourites.speciesId, speciesId)).returning();
  return rows[0] ?? null;
}
