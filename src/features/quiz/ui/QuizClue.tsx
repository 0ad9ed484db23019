import { Image } from 'expo-image';
import { useWindowDimensions } from 'react-native';

import { useAnswerLabels } from '@/entities/criterion';
import type { QuizItem } from '@/shared/content';
import { useLanguage, useTranslation } from '@/shared/i18n';
import { useDependencies } from '@/shared/store';
import { createStylesHook, radii } from '@/shared/theme';
import { AppText, Column } from '@/shared/ui';

import { findCluePhoto } from '../model';

/** Leaves room for the four choices on a common phone. */
const MAX_PICTURE_HEIGHT_SHARE = 0.3;

/** The picture and the question. No text or label here names the species. */
export function QuizClue({ item }: { item: QuizItem }) {
  const { t } = useTranslation('quiz');
  const styles = useStyles();
  const language = useLanguage();
  const { catalog, getImage } = useDependencies();
  const { getAnswerLabel } = useAnswerLabels();
  const height = useWindowDimensions().height * MAX_PICTURE_HEIGHT_SHARE;

  const photo = findCluePhoto(catalog, item);
  const criterion = catalog.criteria.find(({ id }) => id === item.criterionId);
  const answer = criterion?.answers.find(({ id }) => id === item.answerId);
  const imageKey = photo?.localAsset ?? answer?.exampleImage;
  const caption =
    criterion && answer
      ? t('labelledValue', { label: criterion.label[language], value: getAnswerLabel(answer) })
      : t(`views.${photo?.view ?? 'habit'}`);

  return (
    <Column testID={`clue-${item.id}`} gap="md">
      {imageKey !== undefined && (
        <Image
          source={getImage(imageKey)}
          accessibilityLabel={caption}
          contentFit={answer || photo?.view === 'pores' ? 'cover' : 'contain'}
          style={[styles.picture, { height }]}
        />
      )}
      <Column>
        <AppText variant={answer ? 'bodyStrong' : 'captionStrong'} color="accent">
          {caption}
        </AppText>
        <AppText role="heading" variant="title">
          {t(answer ? 'detailQuestion' : 'pictureQuestion')}
        </AppText>
      </Column>
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  picture: { borderRadius: radii.card, backgroundColor: colors.illustrationBackground }
}));
