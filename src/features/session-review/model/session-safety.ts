import type { IdentificationSession } from '@/entities/identification-session';
import { getResults } from '@/features/identification/model';
import type { Catalog, Species } from '@/shared/content';

type SavedOutcome = Pick<IdentificationSession, 'answers' | 'topResults'>;

interface SessionSafety {
  isEdibleBadgeHidden: boolean;
  notRuledOut: Species[];
}

/** Applies the safety rules of Results to the saved answers, with the installed content. */
export function getSessionSafety(catalog: Catalog, session: SavedOutcome): SessionSafety {
  const results = getResults(catalog, session.answers);
  const [currentLeader] = results.candidates;
  const [savedLeader] = session.topResults;
  // After a change of edition or content, a good match today can have been a poor one when saved.
  const isSameOutcome =
    currentLeader?.species.id === savedLeader?.speciesId &&
    currentLeader?.score === savedLeader?.score;
  return {
    isEdibleBadgeHidden: results.isEdibleBadgeHidden || !isSameOutcome,
    notRuledOut: results.notRuledOut.map(({ species }) => species)
  };
}
