import type { Species } from '@/shared/content';

export interface SheetSectionProps {
  species: Species;
  isEdibleBadgeHidden?: boolean;
}
