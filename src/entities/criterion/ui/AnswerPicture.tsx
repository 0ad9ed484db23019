import { Image } from 'expo-image';

import type { Answer } from '@/shared/content';
import { useDependencies } from '@/shared/store';
import { createStylesHook } from '@/shared/theme';

/** Decorative: the answer's label always stands beside it. */
export function AnswerPicture({ answer }: { answer: Answer }) {
  const styles = useStyles();
  const { getImage } = useDependencies();
  return (
    <Image
      source={getImage(answer.exampleImage)}
      recyclingKey={answer.exampleImage}
      accessibilityLabel=""
      style={styles.picture}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  picture: { width: '100%', aspectRatio: 16 / 11, backgroundColor: colors.illustrationBackground }
}));
