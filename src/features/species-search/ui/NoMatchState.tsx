import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo } from 'react';

import { useLanguage, useTranslation } from '@/shared/i18n';
import { useCatalog } from '@/shared/store';
import { Button, ContentState } from '@/shared/ui';

import { suggestNames } from '../model';

interface NoMatchStateProps {
  query: string;
  onChangeQuery: (query: string) => void;
}

export function NoMatchState({ query, onChangeQuery }: NoMatchStateProps) {
  const { t } = useTranslation('encyclopedia');
  const { species } = useCatalog();
  const language = useLanguage();
  const names = useMemo(() => suggestNames(species, query, language), [species, query, language]);
  return (
    <ContentState
      testID="no-match-state"
      picture={{ icon: SearchX }}
      title={t('noMatchTitle')}
      message={t(names.length > 0 ? 'suggestionsMessage' : 'noMatchMessage')}
    >
      {names.map((name) => (
        <Button
          key={name}
          testID="name-suggestion"
          variant="secondary"
          isCompact
          label={name}
          onPress={() => onChangeQuery(name)}
        />
      ))}
    </ContentState>
  );
}
