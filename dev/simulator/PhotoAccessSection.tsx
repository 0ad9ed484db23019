import { useState } from 'react';

import type { ImageSource } from '@/shared/services';
import { Chip, Row, Section } from '@/shared/ui';

import type { SimulatorSectionProps } from './section-props';

const SOURCES: ImageSource[] = ['camera', 'library'];

export function PhotoAccessSection({ services }: SimulatorSectionProps) {
  const { deniedSources } = services.imagePicker;
  // A snapshot, because the fake is mutable and notifies no subscriber.
  const [selectedSources, setSelectedSources] = useState(() => [...deniedSources]);

  function toggleDenial(source: ImageSource) {
    if (!deniedSources.delete(source)) deniedSources.add(source);
    setSelectedSources([...deniedSources]);
  }

  return (
    <Section title="Photo access">
      <Row isWrapping>
        {SOURCES.map((source) => (
          <Chip
            key={source}
            testID={`simulator-deny-${source}`}
            label={`Deny ${source}`}
            isSelected={selectedSources.includes(source)}
            onPress={() => toggleDenial(source)}
          />
        ))}
      </Row>
    </Section>
  );
}
