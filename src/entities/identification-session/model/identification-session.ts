import type { schema } from '@/shared/database';

export type IdentificationSession = typeof schema.identificationSessions.$inferSelect;

/** The species that the user chose, or else the sole top result. A tie names no species. */
export function getSessionSpeciesId(session: IdentificationSession): string | undefined {
  const [first, second] = session.topResults;
  return session.chosenSpeciesId ?? (first?.score === second?.score ? undefined : first?.speciesId);
}
