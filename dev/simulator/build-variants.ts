import type { ComponentType } from 'react';

import { createApp } from '@/app';

import { addSamplePhotograph } from '../fakes/sample-photograph';
import type { SimulatorSectionProps } from './section-props';

/** What a release fixes at build time, and the simulator changes by restarting the app. */
export const BUILD_VARIANT_LABELS = {
  standard: 'Standard',
  'no-photo-host': 'No photo host',
  photograph: 'Photograph of the cep'
};

export type BuildVariant = keyof typeof BUILD_VARIANT_LABELS;

export function createVariantApp(
  variant: BuildVariant,
  { services, content }: SimulatorSectionProps
): ComponentType {
  // Mutated, because `getUserDatabase` would open a second queue for a copy of `services`.
  services.photoSource = variant === 'no-photo-host' ? undefined : services.photoHost.photoSource;
  return createApp(services, variant === 'photograph' ? addSamplePhotograph(content) : content);
}
