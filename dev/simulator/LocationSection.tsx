import { useState } from 'react';

import type { LocationAccess } from '@/shared/services';
import { Chip, Row, Section } from '@/shared/ui';

import { FOREST_POSITION } from '../fakes/fake-location-provider';
import { OUTBOUND_ROUTE, RETURN_ROUTE } from '../fakes/forest-loop';
import type { SimulatorSectionProps } from './section-props';
import { movePhone, turnPhone, walkAhead, walkRoute } from './simulated-walker';

const FONTAINEBLEAU = { lat: 48.4044, lon: 2.7017 };
const WEAK_ACCURACY_M = 70;
const ACCESS_LABELS: Record<LocationAccess, string> = {
  undetermined: 'Not asked',
  granted: 'Allowed',
  denied: 'Denied',
  approximate: 'Approximate',
  servicesDisabled: 'GPS off'
};

interface Control {
  name: string;
  label: string;
  isSelected?: boolean;
  applyChange: () => unknown;
}

function createMovementControls(services: SimulatorSectionProps['services']): Control[] {
  return [
    { name: 'walk-out', label: 'Walk out', applyChange: () => walkRoute(services, OUTBOUND_ROUTE) },
    { name: 'walk-back', label: 'Walk back', applyChange: () => walkRoute(services, RETURN_ROUTE) },
    { name: 'walk-ahead', label: 'Walk 50 m', applyChange: () => walkAhead(services, 50) },
    { name: 'turn', label: 'Turn 45°', applyChange: () => turnPhone(services, 45) },
    {
      name: 'outside',
      label: 'Leave the map',
      applyChange: () => movePhone(services, FONTAINEBLEAU)
    },
    {
      name: 'forest',
      label: 'Go to the forest',
      applyChange: () => movePhone(services, FOREST_POSITION)
    },
    { name: 'wait', label: 'Skip 2 min', applyChange: () => services.clock.advanceTime(120_000) }
  ];
}

function createSensorControls(services: SimulatorSectionProps['services']): Control[] {
  const { locationProvider: provider, orientationSensors: sensors } = services;
  const isWeak = provider.position?.accuracyM === WEAK_ACCURACY_M;
  const goodPosition = { ...FOREST_POSITION, ...sensors.position };
  const weakPosition = { ...goodPosition, accuracyM: WEAK_ACCURACY_M };
  return [
    ...(Object.keys(ACCESS_LABELS) as LocationAccess[]).map((access) => ({
      name: access,
      label: ACCESS_LABELS[access],
      isSelected: provider.access === access,
      applyChange: () => (provider.access = access)
    })),
    {
      name: 'no-fix',
      label: 'No fix',
      isSelected: provider.position === null,
      applyChange: () => provider.emitFix(provider.position ? null : goodPosition)
    },
    {
      name: 'weak-fix',
      label: 'Weak fix',
      isSelected: isWeak,
      applyChange: () => provider.emitFix(isWeak ? goodPosition : weakPosition)
    },
    {
      name: 'foreground-only',
      label: 'No background updates',
      isSelected: !provider.isBackgroundAllowed,
      applyChange: () => (provider.isBackgroundAllowed = !provider.isBackgroundAllowed)
    },
    {
      name: 'no-magnetometer',
      label: 'No magnetometer',
      isSelected: !sensors.hasMagnetometer,
      applyChange: () => (sensors.hasMagnetometer = !sensors.hasMagnetometer)
    },
    {
      name: 'magnet',
      label: 'Magnet nearby',
      isSelected: sensors.isDisturbed,
      applyChange: () => (sensors.isDisturbed = !sensors.isDisturbed)
    }
  ];
}

export function LocationSection({ services }: SimulatorSectionProps) {
  // A snapshot, because the fakes are mutable and notify no subscriber.
  const [sensorControls, setSensorControls] = useState(() => createSensorControls(services));
  const [isBusy, setIsBusy] = useState(false);

  async function runControl({ applyChange }: Control) {
    setIsBusy(true);
    await applyChange();
    setIsBusy(false);
    setSensorControls(createSensorControls(services));
  }

  const renderControls = (title: string, controls: Control[]) => (
    <Section title={title}>
      <Row isWrapping>
        {controls.map((control) => (
          <Chip
            key={control.name}
            testID={`simulator-${control.name}`}
            label={control.label}
            isSelected={control.isSelected}
            disabled={isBusy}
            onPress={() => runControl(control)}
          />
        ))}
      </Row>
    </Section>
  );

  return (
    <>
      {renderControls('Movement', createMovementControls(services))}
      {renderControls('Location and sensors', sensorControls)}
    </>
  );
}
