import { eq } from 'drizzle-orm';

import { storedValues } from './schema';
import type { Orm } from './user-database';

export async function readStoredValue<Value>(orm: Orm, key: string): Promise<Value | undefined> {
  const [row] = await orm.select().from(storedValues).where(eq(storedValues.key, key));
  return row?.value as Value | undefined;
}

export async function writeStoredValue(orm: Orm, key: string, value: unknown): Promise<void> {
  await orm
    .insert(storedValues)
    .values({ key, value })
    .onConflictDoUpdate({ target: storedValues.key, set: { value } });
}

export async function deleteStoredValue(orm: Orm, key: string): Promise<void> {
  await orm.delete(storedValues).where(eq(storedValues.key, key));
}
