import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Species } from '@/shared/content';
import { spacing, type TextVariant } from '@/shared/theme';
import { AppText, Card, Column, Row, useIsNarrowLayout } from '@/shared/ui';

import { SpeciesNames } from './SpeciesNames';
import { SpeciesThumbnail } from './SpeciesThumbnail';

interface SpeciesCardProps extends PropsWithChildren {
  species: Species;
  /** The line above the name. */
  overline: string;
  nameVariant?: TextVariant;
  onPress: () => void;
  testID?: string;
}

/** The large card: text and `children` on the left, the picture on the right unless narrow. */
export function SpeciesCard(props: SpeciesCardProps) {
  const overline = (
    <AppText variant="captionStrong" color="accent">
      {props.overline}
    </AppText>
  );
  if (useIsNarrowLayout()) {
    return (
      <Card testID={props.testID} onPress={props.onPress}>
        <Row isWrapping>
          <SpeciesThumbnail species={props.species} />
          {overline}
        </Row>
        <SpeciesNames species={props.species} variant={props.nameVariant} />
        {props.children}
      </Card>
    );
  }
  return (
    <Card isFlush testID={props.testID} onPress={props.onPress} style={styles.card}>
      <Column isFlexible gap="xs" style={styles.text}>
        {overline}
        <SpeciesNames species={props.species} variant={props.nameVariant} />
        {props.children}
      </Column>
      <View style={styles.pictureFrame}>
        <SpeciesThumbnail species={props.species} style={styles.picture} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', minHeight: 120 },
  text: { padding: spacing.md, paddingLeft: spacing.lg, justifyContent: 'center' },
  pictureFrame: { width: '40%', maxWidth: 180 },
  picture: { position: 'absolute', width: '100%', height: '100%', borderRadius: 0 }
});
