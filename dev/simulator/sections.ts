import type { ComponentType } from 'react';

import { PhotoAccessSection } from './PhotoAccessSection';
import type { SimulatorSectionProps } from './section-props';

export const SIMULATOR_SECTIONS: ComponentType<SimulatorSectionProps>[] = [PhotoAccessSection];
