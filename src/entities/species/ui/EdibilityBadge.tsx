import Ban from 'lucide-react-native/icons/ban';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Flame from 'lucide-react-native/icons/flame';
import Skull from 'lucide-react-native/icons/skull';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Utensils from 'lucide-react-native/icons/utensils';

import type { Species } from '@/shared/content';
import { useTranslation } from '@/shared/i18n';
import { Badge } from '@/shared/ui';

const BADGE_APPEARANCES = {
  edible: { icon: Utensils, tone: 'edible' },
  toxicRaw: { icon: Flame, tone: 'warning' },
  inedible: { icon: Ban, tone: 'neutral' },
  unknown: { icon: CircleQuestionMark, tone: 'neutral' },
  toxic: { icon: TriangleAlert, tone: 'warning' },
  deadly: { icon: Skull, tone: 'danger' }
} as const;

interface EdibilityBadgeProps {
  species: Species;
  /** Shows nothing for an edible species; every other rating still shows. */
  isEdibleBadgeHidden?: boolean;
}

export function EdibilityBadge({ species, isEdibleBadgeHidden }: EdibilityBadgeProps) {
  const { t } = useTranslation('species');
  const isEdible = species.edibility === 'edible';
  if (isEdible && isEdibleBadgeHidden) return null;

  const rating = isEdible && species.isToxicRaw ? 'toxicRaw' : species.edibility;
  return (
    <Badge
      testID={`edibility-badge-${species.edibility}`}
      label={t(`edibility.${rating}`)}
      {...BADGE_APPEARANCES[rating]}
    />
  );
}
