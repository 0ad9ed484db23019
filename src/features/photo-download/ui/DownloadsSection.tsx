import Download from 'lucide-react-native/icons/download';
import Heart from 'lucide-react-native/icons/heart';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useSelector } from 'react-redux';

import { useMeasureDownloadsQuery } from '@/entities/downloaded-photo';
import { useFavouriteIds } from '@/entities/favourite';
import { useByteCountFormatter, useTranslation } from '@/shared/i18n';
import { useCatalog } from '@/shared/store';
import { ConfirmationSheet, ListCard, ListRow, Notice, Section } from '@/shared/ui';

import { selectActivePlan, selectLastFailure } from '../state/photo-download-slice';
import { useDownloadAccess } from '../state/use-download-access';
import { useDownloadRemoval } from '../state/use-download-removal';
import { BlockerNotice } from './BlockerNotice';
import { DownloadProgressCard } from './DownloadProgressCard';
import { DownloadSheet } from './DownloadSheet';

export function DownloadsSection() {
  const { t } = useTranslation('downloads');
  const activePlan = useSelector(selectActivePlan);
  return (
    <Section title={t('title')}>
      {activePlan ? <DownloadProgressCard plan={activePlan} /> : <DownloadActions />}
    </Section>
  );
}

function DownloadActions() {
  const { t } = useTranslation('downloads');
  const { blocker } = useDownloadAccess();
  const lastFailure = useSelector(selectLastFailure);
  const { data: usage } = useMeasureDownloadsQuery();
  const [selection, setSelection] = useState<{ title: string; speciesIds: string[] }>();
  const allIds = useCatalog().species.map(({ id }) => id);
  const favouriteIds = useFavouriteIds();
  const scopes = [
    { name: 'favourites', icon: Heart, speciesIds: allIds.filter((id) => favouriteIds.has(id)) },
    { name: 'everything', icon: Download, speciesIds: allIds }
  ] as const;

  function describeScope(speciesCount: number) {
    if (blocker) return t(`blockers.${blocker}.label`);
    return speciesCount > 0 ? t('speciesCount', { count: speciesCount }) : t('noFavourites');
  }

  return (
    <>
      {blocker && <BlockerNotice blocker={blocker} />}
      {lastFailure && (
        <Notice
          testID="download-failure"
          tone="warning"
          icon={TriangleAlert}
          title={t(`failures.${lastFailure}`)}
          message={t('resumeHint')}
        />
      )}
      <ListCard>
        {scopes.map(({ name, icon, speciesIds }) => (
          <ListRow
            key={name}
            testID={`download-${name}`}
            icon={icon}
            title={t(name)}
            subtitle={describeScope(speciesIds.length)}
            disabled={blocker !== undefined || speciesIds.length === 0}
            onPress={() => setSelection({ title: t(name), speciesIds })}
          />
        ))}
        {usage && usage.photoCount > 0 && <RemovalRow {...usage} />}
      </ListCard>
      {selection && <DownloadSheet {...selection} onClose={() => setSelection(undefined)} />}
    </>
  );
}

function RemovalRow({ photoCount, byteCount }: { photoCount: number; byteCount: number }) {
  const { t } = useTranslation('downloads');
  const formatByteCount = useByteCountFormatter();
  const removeDownloads = useDownloadRemoval();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow
        testID="remove-downloads"
        icon={Trash}
        title={t('remove')}
        subtitle={t('size', { count: photoCount, size: formatByteCount(byteCount) })}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmationSheet
        isOpen={isConfirming}
        isDestructive
        title={t('removalTitle')}
        message={t('removalMessage')}
        confirmLabel={t('remove')}
        onConfirm={() => {
          setIsConfirming(false);
          void removeDownloads();
        }}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
