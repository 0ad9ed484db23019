import {
  createIllustrationPhoto,
  ILLUSTRATION_SLOTS,
  type IllustrationSlotName
} from '@/shared/content';

import type { IllustratedRecord } from '../illustrations/commands/read-records';
import type { IllustrationOptions } from '../illustrations/render-illustration';
import { getBundledViews } from '../illustrations/views';
import { HD_WIDTH } from '../photo-import/hd-format';

export interface PlannedIllustration {
  remoteKey: string;
  options: IllustrationOptions;
}

/** The renderer substitutes another view for a close-up that a form lacks, giving a duplicate. */
function listExtraSlotNames({ morphology, traits }: IllustratedRecord): IllustrationSlotName[] {
  const underside = traits.hymenophore?.[0] === 'pores' ? 'pores' : 'underside';
  switch (morphology.form) {
    case undefined:
      return ['section', 'pores', 'cap-surface', 'stipe-surface', 'habit-2'];
    case 'gilled':
    case 'bracket':
    case 'stipitate-polypore':
      return ['section', underside, 'cap-surface', 'habit-2'];
    case 'spine-cluster':
      return ['section', underside, 'habit-2'];
    default:
      return ['section', 'habit-2'];
  }
}

/** Returns the HD version of each bundled illustration of `record`, and its extra views. */
export function planIllustrations(record: IllustratedRecord): PlannedIllustration[] {
  const { id, morphology, traits } = record;
  const slotNames = new Set([...getBundledViews(record), ...listExtraSlotNames(record)]);
  return ILLUSTRATION_SLOTS.filter(({ name }) => slotNames.has(name)).map((slot) => ({
    remoteKey: createIllustrationPhoto(id, slot).remoteKey,
    options: {
      record: { id, morphology, traits },
      view: slot.view,
      variant: slot.variant,
      width: HD_WIDTH
    }
  }));
}
