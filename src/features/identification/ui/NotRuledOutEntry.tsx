import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { EdibilityBadge, SpeciesName, ThumbnailRow } from '@/entities/species';
import type { Species } from '@/shared/content';
import { useLanguage, useTranslation } from '@/shared/i18n';
import { useCatalog } from '@/shared/store';
import { AppText, Button, ButtonRow, Column, Row, Touchable } from '@/shared/ui';

import { getDistinction, type Results } from '../model';
import { selectIdentification } from '../state/identification-slice';
import { useIdentificationActions } from '../state/use-identification-actions';

export function NotRuledOutEntry({ species, results }: { species: Species; results: Results }) {
  const { t } = useTranslation('identify');
  const catalog = useCatalog();
  const language = useLanguage();
  const navigation = useNavigation();
  const { answers } = useSelector(selectIdentification);
  const { openQuestion } = useIdentificationActions();
  const { candidates, isEdibleBadgeHidden } = results;
  const { feature, comparedSpecies, criterion } = getDistinction(
    catalog,
    answers,
    candidates,
    species
  );

  return (
    <Column gap="sm">
      <Touchable
        testID={`not-ruled-out-${species.id}`}
        onPress={() =>
          navigation.navigate('SpeciesSheet', { speciesId: species.id, isEdibleBadgeHidden })
        }
      >
        <ThumbnailRow species={species}>
          <Row isWrapping style={{ rowGap: 2 }}>
            <SpeciesName species={species} />
            <EdibilityBadge species={species} />
          </Row>
          <AppText variant="caption" color="textSecondary">
            {feature[language]}
          </AppText>
        </ThumbnailRow>
      </Touchable>
      <ButtonRow>
        {criterion && (
          <Button
            testID={`check-${species.id}`}
            variant="secondary"
            isCompact
            label={criterion.checkLabel[language]}
            onPress={() => openQuestion(criterion.id)}
          />
        )}
        {comparedSpecies && (
          <Button
            testID={`compare-${species.id}`}
            variant="outlined"
            isCompact
            label={t('compare')}
            onPress={() =>
              navigation.navigate('Compare', {
                speciesId: comparedSpecies.id,
                otherSpeciesId: species.id,
                isEdibleBadgeHidden
              })
            }
          />
        )}
      </ButtonRow>
    </Column>
  );
}
