import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';

import type { Compass } from '@/features/compass';
import { changeGuidance, GuidanceSummary, useTarget } from '@/features/guidance';
import { useTranslation } from '@/shared/i18n';
import { useAppDispatch } from '@/shared/store';
import { Column, IconButton, Row, Touchable } from '@/shared/ui';

export function TargetRow({ compass }: { compass: Compass }) {
  const { t } = useTranslation('navigate');
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const target = useTarget();
  if (!target) return null;

  const poiId = target.id;
  const summary = <GuidanceSummary key={poiId ?? target.name} compass={compass} target={target} />;
  return (
    <Row gap="xs">
      {poiId === undefined ? (
        <Column isFlexible>{summary}</Column>
      ) : (
        <Touchable
          testID="open-target"
          accessibilityHint={t('guidance.openHint')}
          onPress={() => navigation.navigate('Place', { poiId })}
          style={styles.summary}
        >
          {summary}
        </Touchable>
      )}
      <IconButton
        testID="stop-guidance"
        icon={X}
        label={t('guidance.stop')}
        color="textSecondary"
        fill="none"
        onPress={() => dispatch(changeGuidance({ target: null }))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ summary: { flex: 1 } });
