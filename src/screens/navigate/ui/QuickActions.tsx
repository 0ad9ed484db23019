import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { useFindTrackQuery } from '@/entities/track';
import { changeGuidance, ReturnChips, selectGuidance } from '@/features/guidance';
import type { PoiFormRequest } from '@/features/poi-marking';
import { useTranslation } from '@/shared/i18n';
import { useAppDispatch } from '@/shared/store';
import { spacing } from '@/shared/theme';
import { Chip, IconButton, Row } from '@/shared/ui';

import { useFloatingStyles } from './floating-styles';
import { ToolsSheet } from './ToolsSheet';

interface QuickActionsProps {
  isGranted: boolean;
  onOpenPoiForm: (request: PoiFormRequest) => void;
}

export function QuickActions({ isGranted, onOpenPoiForm }: QuickActionsProps) {
  const { t } = useTranslation('navigate');
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { control } = useFloatingStyles();
  const { shownTrackId } = useSelector(selectGuidance);
  const { currentData: shownTrack } = useFindTrackQuery(shownTrackId ?? skipToken);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const markCar = isGranted ? () => onOpenPoiForm({ source: 'gps', kind: 'car' }) : undefined;

  return (
    <Row gap="xs" style={styles.row}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scroller}
        contentContainerStyle={styles.chips}
      >
        <Chip
          testID="open-lost"
          icon={LifeBuoy}
          label={t('lost.title')}
          onPress={() => navigation.navigate('Lost')}
          style={control}
        />
        <ReturnChips onMarkCar={markCar} style={control} />
        {shownTrack && (
          <Chip
            testID="hide-walk"
            trailingIcon={X}
            label={t('walk.hide')}
            onPress={() => dispatch(changeGuidance({ shownTrackId: null }))}
            style={control}
          />
        )}
      </ScrollView>
      <IconButton
        testID="open-tools"
        icon={Ellipsis}
        label={t('more.title')}
        onPress={() => setIsSheetOpen(true)}
        style={control}
      />
      <ToolsSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        onMarkCar={markCar}
        onEnterCoordinates={() => onOpenPoiForm({ source: 'coordinates' })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'space-between', paddingRight: spacing.md, pointerEvents: 'box-none' },
  scroller: { flexGrow: 0 },
  chips: {
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    paddingVertical: spacing.xs
  }
});
