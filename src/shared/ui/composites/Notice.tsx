import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, toneColors, useColors, type Tone } from '@/shared/theme';

import { AppText } from '../primitives/AppText';
import { Icon, type IconGlyph } from '../primitives/Icon';
import { Column, Row } from '../primitives/Stack';
import { useIsNarrowLayout } from './use-is-narrow-layout';

interface NoticeProps extends PropsWithChildren {
  tone: Tone;
  icon: IconGlyph;
  title: string;
  message?: string;
  testID?: string;
}

/** A tinted message; `children` are its actions. */
export function Notice({ tone, icon, title, message, testID, children }: NoticeProps) {
  const colors = useColors();
  const { text, fill } = toneColors[tone];
  // Beside the text, the icon would leave too little width for long words.
  const isNarrow = useIsNarrowLayout();
  const Layout = isNarrow ? Column : Row;
  return (
    <View testID={testID} style={[styles.notice, { backgroundColor: colors[fill] }]}>
      <Layout gap={isNarrow ? 'xs' : 'md'}>
        <Icon glyph={icon} color={text} />
        <Column isFlexible={!isNarrow}>
          <AppText variant="bodyStrong" color={text}>
            {title}
          </AppText>
          {message !== undefined && (
            <AppText variant="caption" color={text}>
              {message}
            </AppText>
          )}
        </Column>
      </Layout>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: spacing.md, padding: spacing.md, borderRadius: radii.control }
});
