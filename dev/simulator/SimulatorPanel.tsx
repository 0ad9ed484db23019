import { useState, type ComponentType, type PropsWithChildren } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { colorsByScheme, radii, spacing } from '@/shared/theme';
import { Button } from '@/shared/ui';

import { BUILD_VARIANT_LABELS, createVariantApp, type BuildVariant } from './build-variants';
import { ChoiceSection } from './ChoiceSection';
import type { SimulatorSectionProps } from './section-props';
import { SIMULATOR_SECTIONS } from './sections';

/** Wraps the app of the browser preview with the controls of its fakes. */
export function withSimulator(App: ComponentType, props: SimulatorSectionProps): ComponentType {
  return function AppWithSimulator() {
    const [build, setBuild] = useState({ variant: 'standard' as BuildVariant, App });
    return (
      <>
        <build.App />
        <SimulatorPanel {...props}>
          <ChoiceSection
            title="Restart as another build"
            name="build"
            labels={BUILD_VARIANT_LABELS}
            selectedValue={build.variant}
            onSelect={(variant) => setBuild({ variant, App: createVariantApp(variant, props) })}
          />
        </SimulatorPanel>
      </>
    );
  };
}

function SimulatorPanel({ children, ...props }: PropsWithChildren<SimulatorSectionProps>) {
  const [isOpen, setIsOpen] = useState(false);
  if (!isOpen) {
    return (
      <Pressable
        testID="simulator-handle"
        role="button"
        aria-label="Open the simulator"
        onPress={() => setIsOpen(true)}
        style={styles.handle}
      />
    );
  }
  return (
    <View testID="simulator-panel" style={styles.panel}>
      <ScrollView contentContainerStyle={styles.sections}>
        {SIMULATOR_SECTIONS.map((SimulatorSection, index) => (
          <SimulatorSection key={index} {...props} />
        ))}
        {children}
      </ScrollView>
      <Button
        testID="simulator-close"
        label="Close the simulator"
        variant="plain"
        onPress={() => setIsOpen(false)}
      />
    </View>
  );
}

const colors = colorsByScheme.light;

const styles = StyleSheet.create({
  // Narrower than the screen margin, so that it covers no control.
  handle: {
    position: 'absolute',
    left: 0,
    top: '45%',
    width: spacing.sm,
    height: 56,
    borderTopRightRadius: radii.control,
    borderBottomRightRadius: radii.control,
    backgroundColor: colors.accent,
    opacity: 0.4
  },
  panel: {
    position: 'absolute',
    left: 0,
    bottom: 0,
    width: '100%',
    maxWidth: 420,
    maxHeight: '55%',
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: `0 0 24px ${colors.scrim}`
  },
  sections: { gap: spacing.lg, padding: spacing.lg }
});
