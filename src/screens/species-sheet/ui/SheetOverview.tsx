import { StyleSheet, View } from 'react-native';

import {
  EdibilityBadge,
  getDisplayName,
  hasCommonName,
  SafetyWarning,
  UnconfirmedNotice
} from '@/entities/species';
import { useLanguage } from '@/shared/i18n';
import { fontFamilies } from '@/shared/theme';
import { AppText, Column, Row } from '@/shared/ui';

import type { SheetSectionProps } from './sheet-section-props';

/** The part of the sheet above the fold: names, edibility and warning. */
export function SheetOverview({ species, isEdibleBadgeHidden }: SheetSectionProps) {
  const language = useLanguage();
  // The note of an edible species recommends it as food, as its badge does.
  const isNoteHidden = isEdibleBadgeHidden && species.edibility === 'edible';
  return (
    <Column gap="md">
      <SheetTitle species={species} isEdibleBadgeHidden={isEdibleBadgeHidden} />
      {!isNoteHidden && <AppText>{species.edibilityNote[language]}</AppText>}
      {isEdibleBadgeHidden && <UnconfirmedNotice />}
      <SafetyWarning />
    </Column>
  );
}

function SheetTitle({ species, isEdibleBadgeHidden }: SheetSectionProps) {
  const language = useLanguage();
  const isTitleCommonName = hasCommonName(species, language);
  return (
    <Column gap="xs">
      <AppText variant="captionStrong" color="accent">
        {species.order} · {species.family}
      </AppText>
      <Row isWrapping style={styles.titleRow}>
        <Column gap="xs" style={styles.names}>
          <AppText
            role="heading"
            variant="display"
            style={!isTitleCommonName && styles.scientificTitle}
          >
            {getDisplayName(species, language)}
          </AppText>
          <AppText color="textSecondary">
            {isTitleCommonName && (
              <AppText variant="bodyItalic" color="textSecondary">
                {species.sciName}{' '}
              </AppText>
            )}
            {species.authority}
          </AppText>
        </Column>
        <View style={styles.badge}>
          <EdibilityBadge species={species} isEdibleBadgeHidden={isEdibleBadgeHidden} />
        </View>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  titleRow: { justifyContent: 'space-between' },
  names: { flexShrink: 1 },
  scientificTitle: { fontFamily: fontFamilies.italic },
  badge: { maxWidth: '100%' }
});
