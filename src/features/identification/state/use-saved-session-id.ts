import { skipToken } from '@reduxjs/toolkit/query';
import { useSelector } from 'react-redux';

import { useFindSessionQuery } from '@/entities/identification-session';

import { selectIdentification } from './identification-slice';

/** The session that holds the current answers. It follows a deletion and the Undo of a deletion. */
export function useSavedSessionId(): string | null {
  const { savedSessionId } = useSelector(selectIdentification);
  const { currentData: session } = useFindSessionQuery(savedSessionId ?? skipToken);
  return session === null ? null : savedSessionId;
}
