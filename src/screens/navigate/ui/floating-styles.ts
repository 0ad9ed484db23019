import { createStylesHook, radii, spacing } from '@/shared/theme';

/** For controls that lie over the map. */
export const useFloatingStyles = createStylesHook((colors) => ({
  control: { backgroundColor: colors.surface, boxShadow: `0 1px 4px ${colors.shadow}` },
  frame: { borderRadius: radii.card + spacing.xs, boxShadow: `0 1px 4px ${colors.shadow}` }
}));
