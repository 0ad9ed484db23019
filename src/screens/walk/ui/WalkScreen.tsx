import Flag from 'lucide-react-native/icons/flag';
import MapIcon from 'lucide-react-native/icons/map';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useSelector } from 'react-redux';

import { selectSettings } from '@/entities/settings';
import { useFindTrackQuery, type Track } from '@/entities/track';
import { useOpenGuidance } from '@/features/guidance';
import { RenameWalkSheet, useWalkDeletion } from '@/features/walk-review';
import { useFormatters, useTranslation } from '@/shared/i18n';
import type { ScreenProps } from '@/shared/navigation';
import {
  AppText,
  Button,
  ButtonRow,
  Column,
  IconButton,
  RecordLoader,
  Row,
  Screen,
  StackHeader,
  useCloseScreen
} from '@/shared/ui';

import { WalkFigures, WalkPlot } from './walk-sections';

export function WalkScreen({ route }: ScreenProps<'Walk'>) {
  const { t } = useTranslation('navigate');
  const query = useFindTrackQuery(route.params.trackId);
  const renderScreen = (track: Track) => <Walk key={track.id} track={track} />;
  return <RecordLoader title={t('walk.title')} query={query} renderScreen={renderScreen} />;
}

function Walk({ track }: { track: Track }) {
  const { t } = useTranslation('navigate');
  const { formatDateTime } = useFormatters();
  const { locationEnabled } = useSelector(selectSettings);
  const closeScreen = useCloseScreen();
  const openGuidance = useOpenGuidance();
  const deleteWalk = useWalkDeletion();
  const [isRenaming, setIsRenaming] = useState(false);
  const { id: trackId, startPoiId: poiId } = track;

  const deleteButton = (
    <IconButton
      testID="delete-walk"
      icon={Trash}
      label={t('walk.delete')}
      onPress={async () => (await deleteWalk(trackId)) && closeScreen()}
    />
  );
  const footer = locationEnabled && (
    <ButtonRow>
      <Button
        testID="show-walk"
        icon={MapIcon}
        label={t('walk.show')}
        onPress={() => openGuidance({ shownTrackId: trackId })}
      />
      {poiId !== null && (
        <Button
          testID="guide-to-start"
          variant="secondary"
          icon={Flag}
          label={t('guidance.backTo.start')}
          onPress={() => openGuidance({ shownTrackId: trackId, target: { poiId } })}
        />
      )}
    </ButtonRow>
  );

  return (
    <Screen
      testID="walk-screen"
      header={<StackHeader title={t('walk.title')} actions={deleteButton} />}
      footer={footer}
    >
      <Row>
        <Column isFlexible>
          <AppText role="heading" variant="title">
            {track.name}
          </AppText>
          <AppText color="textSecondary">{formatDateTime(track.startedAt)}</AppText>
        </Column>
        <IconButton
          testID="rename-walk"
          icon={Pencil}
          label={t('walk.rename')}
          onPress={() => setIsRenaming(true)}
        />
      </Row>
      <WalkFigures track={track} />
      <WalkPlot trackId={trackId} />
      <RenameWalkSheet track={track} isOpen={isRenaming} onClose={() => setIsRenaming(false)} />
    </Screen>
  );
}
