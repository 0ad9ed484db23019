import { randomUUID } from 'node:crypto';

import { createCatalog } from '@/shared/content';
import { schema, type UserDatabase } from '@/shared/database';

const createTimes = () => ({ createdAt: 1000, updatedAt: 1000 });

export function insertNote(database: UserDatabase, fields: object = {}) {
  const row = { id: randomUUID(), text: 'Under beech', ...createTimes(), ...fields };
  return database.write((orm) => orm.insert(schema.notes).values(row));
}

export function insertSession(database: UserDatabase, fields: object = {}) {
  const row = {
    id: randomUUID(),
    answers: { hymenophore: 'pores' },
    topResults: [{ speciesId: 'boletus-edulis', score: 1 }],
    ...createTimes(),
    ...fields
  };
  return database.write((orm) => orm.insert(schema.identificationSessions).values(row));
}

export function insertPoi(database: UserDatabase, fields: { id: string; name: string }) {
  const row = { kind: 'find' as const, lat: 49.37, lon: 2.9, speciesIds: [], ...createTimes() };
  return database.write((orm) => orm.insert(schema.pois).values({ ...row, ...fields }));
}

/** Holds only what the search of records reads. */
export const NAME_CATALOG = createCatalog({
  species: [
    {
      id: 'boletus-edulis',
      sciName: 'Boletus edulis',
      synonyms: [],
      commonNames: { en: ['Penny Bun'], fr: ['Cèpe de Bordeaux'] }
    }
  ]
} as never);
