import type { schema } from '@/shared/database';

export type IdentificationSession = typeof schema.identificationSessions.$inferSelect;

export interface ListedSession extends IdentificationSession {
  /** `fileUri` of the first photo that the user added. */
  coverFileUri: string | null;
}

export function getLeaderIds({ topResults }: IdentificationSession): string[] {
  return topResults
    .filter(({ score }) => score === topResults[0]?.score)
    .map(({ speciesId }) => speciesId);
}

/** The species that the user chose, or else the sole top result. A tie names no species. */
export function getSessionSpeciesId(session: IdentificationSession): string | undefined {
  const leaderIds = getLeaderIds(session);
  return session.chosenSpeciesId ?? (leaderIds.length === 1 ? leaderIds[0] : undefined);
}
