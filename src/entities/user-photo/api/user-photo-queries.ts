import { and, eq, getTableColumns, type SQL } from 'drizzle-orm';

import {
  belongsToOwner,
  matchesOwnerWord,
  selectOwnerSummary,
  type RecordOwner
} from '@/entities/record-owner/model';
import type { Catalog } from '@/shared/content';
import { getSearchWords, orderNewestFirst, PAGE_SIZE, schema, type Orm } from '@/shared/database';

const { userPhotos } = schema;

function selectPhotos(orm: Orm, condition: SQL | undefined) {
  return orm
    .select({ ...getTableColumns(userPhotos), ...selectOwnerSummary(userPhotos) })
    .from(userPhotos)
    .where(condition)
    .orderBy(...orderNewestFirst(userPhotos.takenAt));
}

export function searchPhotos(orm: Orm, catalog: Catalog, searchText: string, offset: number) {
  const conditions = getSearchWords(searchText).map((word) =>
    matchesOwnerWord(catalog, userPhotos, word)
  );
  return selectPhotos(orm, and(...conditions))
    .limit(PAGE_SIZE)
    .offset(offset);
}

export function listOwnerPhotos(orm: Orm, owner: RecordOwner) {
  return selectPhotos(orm, belongsToOwner(userPhotos, owner));
}

export async function findPhoto(orm: Orm, id: string) {
  const [photo] = await selectPhotos(orm, eq(userPhotos.id, id));
  return photo ?? null;
}
