import type { ContentPhoto, IllustrationView } from './types';

interface IllustrationSlot {
  /** The end of the picture's `remoteKey`. */
  name: string;
  view: IllustrationView;
  /** Selects the layout and seed of the render; 0 is the bundled one. */
  variant: number;
}

/**
 * Every illustration that a species can have, in display order. `photos:build` renders those that
 * suit the species' form, and the app downloads those that the host's manifest lists.
 */
export const ILLUSTRATION_SLOTS = [
  { name: 'habit', view: 'habit', variant: 0 },
  { name: 'section', view: 'section', variant: 0 },
  { name: 'pores', view: 'pores', variant: 0 },
  { name: 'underside', view: 'underside', variant: 0 },
  { name: 'cap-surface', view: 'cap-surface', variant: 0 },
  { name: 'stipe-surface', view: 'stipe-surface', variant: 0 },
  { name: 'habit-2', view: 'habit', variant: 1 }
] as const satisfies IllustrationSlot[];

export type IllustrationSlotName = (typeof ILLUSTRATION_SLOTS)[number]['name'];

export function createIllustrationPhoto<View extends IllustrationView>(
  speciesId: string,
  { name, view }: { name: string; view: View }
): ContentPhoto<View> {
  const id = `${speciesId}-${name}`;
  return { id, speciesId, kind: 'illustration', view, remoteKey: id, credit: 'Boletarium' };
}
