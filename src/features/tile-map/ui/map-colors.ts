import { colorsByScheme } from '@/shared/theme';

/** The tiles are light in both schemes, so what is drawn on them keeps the light colours. */
export const MAP_COLORS = colorsByScheme.light;
