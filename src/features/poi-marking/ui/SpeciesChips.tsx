import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';

import { useOwnerLabels } from '@/entities/record-owner';
import { SpeciesPickerSheet } from '@/features/species-search';
import { useTranslation } from '@/shared/i18n';
import { Chip, Row } from '@/shared/ui';

interface SpeciesChipsProps {
  speciesIds: string[];
  onChange: (speciesIds: string[]) => void;
}

export function SpeciesChips({ speciesIds, onChange }: SpeciesChipsProps) {
  const { t } = useTranslation('places');
  const { getSpeciesLabel } = useOwnerLabels();
  const [isPicking, setIsPicking] = useState(false);
  return (
    <Row isWrapping>
      {speciesIds.map((speciesId) => (
        <Chip
          key={speciesId}
          testID={`unlink-${speciesId}`}
          label={getSpeciesLabel(speciesId)}
          aria-label={t('form.unlinkSpecies', { name: getSpeciesLabel(speciesId) })}
          trailingIcon={X}
          onPress={() => onChange(speciesIds.filter((id) => id !== speciesId))}
        />
      ))}
      <Chip
        testID="link-poi-species"
        icon={Plus}
        label={t('form.linkSpecies')}
        onPress={() => setIsPicking(true)}
      />
      <SpeciesPickerSheet
        isOpen={isPicking}
        onSelect={(speciesId) => onChange([...new Set([...speciesIds, speciesId])])}
        onClose={() => setIsPicking(false)}
      />
    </Row>
  );
}
