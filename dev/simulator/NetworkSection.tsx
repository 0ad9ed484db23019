import { useSyncExternalStore } from 'react';

import { ChoiceSection } from './ChoiceSection';
import type { SimulatorSectionProps } from './section-props';

export function NetworkSection({ services }: SimulatorSectionProps) {
  const { subscribe, getValue, setValue } = services.networkMonitor.connectionType;
  const connectionType = useSyncExternalStore(subscribe, getValue);
  return (
    <ChoiceSection
      title="Network"
      name="network"
      labels={{ wifi: 'Wi-Fi', cellular: 'Cellular', offline: 'Offline' }}
      selectedValue={connectionType}
      onSelect={setValue}
    />
  );
}
