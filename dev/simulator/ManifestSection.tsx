import { useSyncExternalStore } from 'react';

import { ChoiceSection } from './ChoiceSection';
import type { SimulatorSectionProps } from './section-props';

export function ManifestSection({ services }: SimulatorSectionProps) {
  const { subscribe, getValue, setValue } = services.photoHost.manifestResponse;
  const manifestResponse = useSyncExternalStore(subscribe, getValue);
  return (
    <ChoiceSection
      title="Photo manifest"
      name="manifest"
      labels={{ normal: 'Normal', stalled: 'Stalled', failing: 'Failing', empty: 'Empty' }}
      selectedValue={manifestResponse}
      onSelect={setValue}
    />
  );
}
