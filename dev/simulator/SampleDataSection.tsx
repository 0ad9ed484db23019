import { useState } from 'react';

import { AppText, Chip, Row, Section } from '@/shared/ui';

import { loadSampleData, type RecordCounts } from '../sample-data/load-sample-data';
import type { SimulatorSectionProps } from './section-props';

const DATA_SETS = [
  { name: 'sample', label: 'Load sample data', noteCount: 5, photoCount: 6, sessionCount: 4 },
  { name: 'light', label: 'Load 50 of each', noteCount: 50, photoCount: 50, sessionCount: 50 },
  { name: 'heavy', label: 'Load heavy data', noteCount: 5000, photoCount: 2000, sessionCount: 1000 }
];

export function SampleDataSection({ services, content }: SimulatorSectionProps) {
  const [status, setStatus] = useState<string>();

  async function loadDataSet(counts: RecordCounts) {
    setStatus('Loading…');
    try {
      await loadSampleData(services, content, counts);
      // The rows bypass the app's query cache.
      location.reload();
    } catch (error) {
      setStatus(String(error));
    }
  }

  return (
    <Section title="Records">
      <Row isWrapping>
        {DATA_SETS.map(({ name, label, ...counts }) => (
          <Chip
            key={name}
            testID={`simulator-load-${name}`}
            label={label}
            disabled={status !== undefined}
            onPress={() => loadDataSet(counts)}
          />
        ))}
      </Row>
      {status !== undefined && <AppText role="status">{status}</AppText>}
    </Section>
  );
}
