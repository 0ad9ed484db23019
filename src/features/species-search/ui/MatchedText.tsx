import { useTranslation } from '@/shared/i18n';
import { AppText } from '@/shared/ui';

import type { SearchEntry } from '../model';

/** The text that made a species match, unless every row shows that text already. */
export function MatchedText({ match }: { match?: SearchEntry }) {
  const { t } = useTranslation(['encyclopedia', 'sheet']);
  if (!match || match.field === 'displayedName' || match.field === 'family') return null;

  const labels = {
    commonName: t('nameMatch'),
    synonym: t('synonymMatch'),
    foreignName:
      match.language && t('foreignNameMatch', { language: t(`sheet:languages.${match.language}`) }),
    summary: undefined
  };
  const label = labels[match.field];
  return (
    <AppText variant="caption" color="textSecondary">
      {label && `${label} `}
      <AppText variant={match.field === 'synonym' ? 'captionItalic' : 'caption'}>
        {match.text}
      </AppText>
    </AppText>
  );
}
