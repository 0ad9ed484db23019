import { useSyncExternalStore } from 'react';

import type { ConnectionType } from '@/shared/services';
import { Chip, Row, Section } from '@/shared/ui';

import type { SimulatorSectionProps } from './section-props';

const CONNECTIONS: { type: ConnectionType; label: string }[] = [
  { type: 'wifi', label: 'Wi-Fi' },
  { type: 'cellular', label: 'Cellular' },
  { type: 'offline', label: 'Offline' }
];

export function NetworkSection({ services }: SimulatorSectionProps) {
  const { subscribe, getValue, setValue } = services.networkMonitor.connectionType;
  const currentType = useSyncExternalStore(subscribe, getValue);
  return (
    <Section title="Network">
      <Row isWrapping>
        {CONNECTIONS.map(({ type, label }) => (
          <Chip
            key={type}
            testID={`simulator-network-${type}`}
            label={label}
            isSelected={type === currentType}
            onPress={() => setValue(type)}
          />
        ))}
      </Row>
    </Section>
  );
}
