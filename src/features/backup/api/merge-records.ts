import { eq, getTableColumns, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import { insertTrack } from '@/entities/track/model';
import { schema, type Orm } from '@/shared/database';

import type { BackupArchive } from '../model/backup-archive';

/** Keeps a statement far below SQLite's limit of 32,766 parameters. */
const BATCH_SIZE = 200;

type EditableTable =
  | typeof schema.pois
  | typeof schema.identificationSessions
  | typeof schema.notes
  | typeof schema.userPhotos;

/** Returns the number of records added or updated. Referenced tables are merged first. */
export async function mergeRecords(orm: Orm, archive: BackupArchive): Promise<number> {
  const { records } = archive;
  const changeCounts = [
    await upsertNewerRows(orm, schema.pois, records.pois),
    await upsertNewerRows(orm, schema.identificationSessions, records.identificationSessions),
    await upsertNewerRows(orm, schema.notes, records.notes),
    await upsertNewerRows(orm, schema.userPhotos, records.userPhotos),
    await insertMissingRows(orm, schema.favourites, records.favourites),
    await insertMissingRows(orm, schema.quizResults, records.quizResults),
    await mergeTracks(orm, archive)
  ];
  return changeCounts.reduce((sum, changeCount) => sum + changeCount);
}

function upsertNewerRows<Table extends EditableTable>(
  orm: Orm,
  table: Table,
  rows: Table['$inferInsert'][]
) {
  const importedValues = Object.fromEntries(
    Object.entries(getTableColumns(table)).map(([key, { name }]) => [
      key,
      sql`excluded.${sql.identifier(name)}`
    ])
  );
  return countChanges(rows, (batch) =>
    orm
      .insert<SQLiteTable>(table)
      .values(batch)
      .onConflictDoUpdate({
        target: table.id,
        set: importedValues,
        setWhere: sql`excluded.updated_at > ${table.updatedAt}`
      })
      .returning({ id: table.id })
  );
}

function insertMissingRows<Table extends SQLiteTable>(
  orm: Orm,
  table: Table,
  rows: Table['$inferInsert'][]
) {
  return countChanges(rows, (batch) =>
    orm.insert<SQLiteTable>(table).values(batch).onConflictDoNothing().returning()
  );
}

async function countChanges<Row>(
  rows: Row[],
  writeBatch: (batch: Row[]) => PromiseLike<unknown[]>
) {
  let changeCount = 0;
  for (let offset = 0; offset < rows.length; offset += BATCH_SIZE) {
    changeCount += (await writeBatch(rows.slice(offset, offset + BATCH_SIZE))).length;
  }
  return changeCount;
}

/** A track is replaced whole, and never while it is being recorded. */
async function mergeTracks(orm: Orm, { records, readSegments }: BackupArchive): Promise<number> {
  let changeCount = 0;
  for (const [index, track] of records.tracks.entries()) {
    const hasSameId = eq(schema.tracks.id, track.id);
    const [stored] = await orm.select().from(schema.tracks).where(hasSameId);
    if (stored && (stored.endedAt === null || stored.updatedAt >= track.updatedAt)) continue;
    await orm.delete(schema.tracks).where(hasSameId);
    await insertTrack(orm, { track, segments: await readSegments(index) });
    changeCount++;
  }
  return changeCount;
}
