import { NotesSection } from '@/features/note-editing';
import { PhotosSection } from '@/features/photo-capture';
import { SpeciesPoisSection } from '@/features/poi-marking';
import { SpeciesSessionsSection } from '@/features/session-review';
import { useLanguage, useTranslation } from '@/shared/i18n';
import { AppText, ProgressiveRenderer, Section } from '@/shared/ui';

import { LookAlikesSection } from './LookAlikesSection';
import {
  ClassificationSection,
  CommonNamesSection,
  ReferencesSection,
  SynonymsSection,
  TraitsSection
} from './reference-sections';
import { SeasonSection } from './SeasonSection';
import type { SheetSectionProps } from './sheet-section-props';
import { SummaryCard } from './SummaryCard';

/** The sections under the overview, in display order. They mount while the sheet slides in. */
export function SheetDetails({ species, isEdibleBadgeHidden }: SheetSectionProps) {
  const { t } = useTranslation('sheet');
  const language = useLanguage();
  const owner = { speciesId: species.id };
  return (
    <ProgressiveRenderer>
      <SummaryCard species={species} />
      <LookAlikesSection species={species} isEdibleBadgeHidden={isEdibleBadgeHidden} />
      <Section title={t('description')}>
        <AppText selectable>{species.description[language]}</AppText>
      </Section>
      <SpeciesSessionsSection speciesId={species.id} />
      <NotesSection owner={owner} hasAddButton={false} />
      <PhotosSection owner={owner} hasAddButton={false} />
      <SpeciesPoisSection speciesId={species.id} />
      <SeasonSection species={species} />
      <TraitsSection species={species} />
      {species.forestNote && (
        <Section title={t('forestNote')}>
          <AppText testID="forest-note">{species.forestNote[language]}</AppText>
        </Section>
      )}
      <ClassificationSection species={species} />
      <SynonymsSection species={species} />
      <CommonNamesSection species={species} />
      <ReferencesSection species={species} />
    </ProgressiveRenderer>
  );
}
