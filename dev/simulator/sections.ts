import type { ComponentType } from 'react';

import { LocationSection } from './LocationSection';
import { ManifestSection } from './ManifestSection';
import { NetworkSection } from './NetworkSection';
import { PhotoAccessSection } from './PhotoAccessSection';
import { SampleDataSection } from './SampleDataSection';
import type { SimulatorSectionProps } from './section-props';

export const SIMULATOR_SECTIONS: ComponentType<SimulatorSectionProps>[] = [
  SampleDataSection,
  LocationSection,
  NetworkSection,
  ManifestSection,
  PhotoAccessSection
];
