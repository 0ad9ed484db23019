import { getDisplayName } from '@/entities/species';
import { useLanguage, useTranslation } from '@/shared/i18n';
import { useCatalog } from '@/shared/store';

import type { OwnerSummary } from '../model/record-owner';
import { formatSpeciesId } from '../model/species-words';

export function useOwnerLabels() {
  const { t } = useTranslation('records');
  const catalog = useCatalog();
  const language = useLanguage();

  function getSpeciesLabel(speciesId: string): string {
    const species = catalog.findSpecies(speciesId);
    return species ? getDisplayName(species, language) : formatSpeciesId(speciesId);
  }

  /** Returns undefined for a record that stands alone. */
  function getOwnerLabel({ ownerSpeciesId, poiName, sessionId }: OwnerSummary) {
    const labels = [ownerSpeciesId && getSpeciesLabel(ownerSpeciesId), poiName].filter(Boolean);
    if (labels.length > 0) return labels.join(' · ');
    return sessionId === null ? undefined : t('sessions.title');
  }

  return { getSpeciesLabel, getOwnerLabel };
}
