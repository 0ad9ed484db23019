import { useDeferredValue, useState } from 'react';

import { getSearchWords } from '@/shared/database';

export interface RecordSearch {
  typedText: string;
  setTypedText: (text: string) => void;
  /** The argument of the list's query; empty while the typed text is too short to filter. */
  searchText: string;
}

export function useRecordSearch(): RecordSearch {
  const [typedText, setTypedText] = useState('');
  const searchText = useDeferredValue(getSearchWords(typedText).join(' '));
  return { typedText, setTypedText, searchText };
}
