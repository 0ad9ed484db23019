import { useReducer } from 'react';

import type { ImageSource } from '@/shared/services';
import { Chip, Row, Section } from '@/shared/ui';

import type { SimulatorSectionProps } from './section-props';

const SOURCES: ImageSource[] = ['camera', 'library'];

export function PhotoAccessSection({ services }: SimulatorSectionProps) {
  const { deniedSources } = services.imagePicker;
  const [, forceRender] = useReducer((renderCount: number) => renderCount + 1, 0);

  function toggleDenial(source: ImageSource) {
    if (!deniedSources.delete(source)) deniedSources.add(source);
    forceRender();
  }

  return (
    <Section title="Photo access">
      <Row isWrapping>
        {SOURCES.map((source) => (
          <Chip
            key={source}
            testID={`simulator-deny-${source}`}
            label={`Deny ${source}`}
            isSelected={deniedSources.has(source)}
            onPress={() => toggleDenial(source)}
          />
        ))}
      </Row>
    </Section>
  );
}
