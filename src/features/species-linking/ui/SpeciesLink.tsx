import { useState } from 'react';

import { RecordSpeciesRow } from '@/entities/record-owner';
import { SpeciesPickerSheet } from '@/features/species-search';
import { useTranslation } from '@/shared/i18n';
import { AppText, Button, ButtonRow, MushroomGlyph, Section, useSnackbar } from '@/shared/ui';

interface SpeciesLinkProps {
  title: string;
  /** Shown while no species is linked. */
  hint?: string;
  speciesId: string | null;
  isEdibleBadgeHidden?: boolean;
  /** Writes the link; null removes it. */
  onChange: (speciesId: string | null) => PromiseLike<{ error?: unknown }>;
}

/** The species that the user gave to a record, with the controls that set and remove it. */
export function SpeciesLink({
  title,
  hint,
  speciesId,
  isEdibleBadgeHidden,
  onChange
}: SpeciesLinkProps) {
  const { t } = useTranslation(['records', 'common']);
  const showSnackbar = useSnackbar();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  async function changeSpecies(newSpeciesId: string | null) {
    const { error } = await onChange(newSpeciesId);
    if (error) showSnackbar(t('common:saveFailed'));
  }

  return (
    <Section title={title}>
      {speciesId === null ? (
        <>
          {hint !== undefined && <AppText color="textSecondary">{hint}</AppText>}
          <Button
            testID="choose-species"
            variant="secondary"
            icon={MushroomGlyph}
            label={t('speciesChoice.choose')}
            onPress={() => setIsPickerOpen(true)}
          />
        </>
      ) : (
        <>
          <RecordSpeciesRow
            testID="linked-species"
            speciesId={speciesId}
            isEdibleBadgeHidden={isEdibleBadgeHidden}
          />
          <ButtonRow>
            <Button
              testID="choose-species"
              isCompact
              variant="outlined"
              label={t('speciesChoice.change')}
              onPress={() => setIsPickerOpen(true)}
            />
            <Button
              testID="clear-species"
              isCompact
              variant="outlined"
              label={t('speciesChoice.clear')}
              onPress={() => changeSpecies(null)}
            />
          </ButtonRow>
        </>
      )}
      <SpeciesPickerSheet
        isOpen={isPickerOpen}
        onSelect={changeSpecies}
        onClose={() => setIsPickerOpen(false)}
      />
    </Section>
  );
}
