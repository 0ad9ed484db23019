import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { TraitValues } from '@/entities/criterion';
import { COMMON_NAME_LANGUAGES } from '@/entities/species';
import { useLanguage, useTranslation } from '@/shared/i18n';
import { useCatalog } from '@/shared/store';
import { spacing } from '@/shared/theme';
import { AppText, ListCard, Row, Section } from '@/shared/ui';

import type { SheetSectionProps } from './sheet-section-props';

export function TraitsSection({ species }: SheetSectionProps) {
  const { t } = useTranslation('sheet');
  const catalog = useCatalog();
  const language = useLanguage();
  return (
    <Section title={t('traits')}>
      <ListCard>
        {catalog.criteria.map((criterion) => {
          const answerIds = catalog.getTraitValues(species.id, criterion.id);
          if (answerIds.length === 0) return null;
          return (
            <TableRow key={criterion.id} label={criterion.label[language]}>
              <TraitValues criterion={criterion} answerIds={answerIds} />
            </TableRow>
          );
        })}
      </ListCard>
    </Section>
  );
}

export function ClassificationSection({ species }: SheetSectionProps) {
  const { t } = useTranslation('sheet');
  const rows = [
    { label: t('ranks.order'), value: species.order, variant: 'body' },
    { label: t('ranks.family'), value: species.family, variant: 'body' },
    { label: t('ranks.genus'), value: species.genus, variant: 'bodyItalic' },
    { label: t('ranks.species'), value: species.sciName, variant: 'bodyItalic' },
    { label: t('authority'), value: species.authority, variant: 'body' }
  ] as const;
  return (
    <Section title={t('classification')}>
      <ListCard>
        {rows.map(({ label, value, variant }) => (
          <TableRow key={label} label={label}>
            <AppText selectable variant={variant}>
              {value}
            </AppText>
          </TableRow>
        ))}
      </ListCard>
    </Section>
  );
}

export function SynonymsSection({ species: { synonyms } }: SheetSectionProps) {
  const { t } = useTranslation('sheet');
  return (
    <Section title={t('synonyms')}>
      {synonyms.length > 0 ? (
        <AppText selectable variant="bodyItalic">
          {synonyms.join('\n')}
        </AppText>
      ) : (
        <AppText color="textSecondary">{t('noSynonyms')}</AppText>
      )}
    </Section>
  );
}

export function CommonNamesSection({ species: { commonNames } }: SheetSectionProps) {
  const { t } = useTranslation('sheet');
  return (
    <Section title={t('commonNames')}>
      <ListCard>
        {COMMON_NAME_LANGUAGES.map((language) => (
          <TableRow key={language} label={t(`languages.${language}`)}>
            {commonNames[language].length > 0 ? (
              <AppText
                testID={`common-names-${language}`}
                selectable
                accessibilityLanguage={language}
              >
                {commonNames[language].join(', ')}
              </AppText>
            ) : (
              <AppText color="textSecondary">{t('noCommonName')}</AppText>
            )}
          </TableRow>
        ))}
      </ListCard>
    </Section>
  );
}

export function ReferencesSection({ species }: SheetSectionProps) {
  const { t } = useTranslation('sheet');
  return (
    <Section title={t('references')}>
      {species.references.map((reference) => (
        <AppText key={reference} selectable variant="caption" color="textSecondary">
          {reference}
        </AppText>
      ))}
    </Section>
  );
}

/** The value moves under the label on a narrow screen. */
function TableRow({ label, children }: PropsWithChildren<{ label: string }>) {
  return (
    <Row isWrapping style={styles.row}>
      <AppText variant="caption" color="textSecondary" style={styles.label}>
        {label}
      </AppText>
      <View style={styles.value}>{children}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: 0, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  label: { flexGrow: 1, flexBasis: 112 },
  value: { flexGrow: 3, flexBasis: 170 }
});
