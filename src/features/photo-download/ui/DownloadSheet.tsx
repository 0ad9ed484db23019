import Download from 'lucide-react-native/icons/download';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { PropsWithChildren } from 'react';

import { useByteCountFormatter, useTranslation } from '@/shared/i18n';
import { useAppDispatch } from '@/shared/store';
import { AppText, BottomSheet, Button, LoadingState, Notice, useAnnouncement } from '@/shared/ui';

import type { DownloadServices } from '../api/plan-download';
import { startDownload } from '../state/photo-download-slice';
import { useDownloadAccess } from '../state/use-download-access';
import { useDownloadPlan } from '../state/use-download-plan';
import { BlockerNotice } from './BlockerNotice';

interface OfferProps {
  /** A new array requests the manifest again. */
  speciesIds: readonly string[];
  onClose: () => void;
}

/** Shows the size before anything is downloaded. Mounting it requests the manifest. */
export function DownloadSheet({
  title,
  children,
  ...offerProps
}: PropsWithChildren<OfferProps & { title: string }>) {
  const { blocker, services } = useDownloadAccess();
  return (
    <BottomSheet testID="download-sheet" isOpen title={title} onClose={offerProps.onClose}>
      {blocker && <BlockerNotice blocker={blocker} />}
      {services && <DownloadOffer services={services} {...offerProps} />}
      {children}
    </BottomSheet>
  );
}

function DownloadOffer({
  services,
  speciesIds,
  onClose
}: OfferProps & { services: DownloadServices }) {
  const { t } = useTranslation(['downloads', 'common']);
  const dispatch = useAppDispatch();
  const formatByteCount = useByteCountFormatter();
  const { plan, failure, retryPlan } = useDownloadPlan(services, speciesIds);
  const failureMessage = failure && t(`failures.${failure}`);
  useAnnouncement(failureMessage);

  if (failureMessage) {
    return (
      <>
        <Notice tone="danger" icon={TriangleAlert} title={failureMessage} />
        <Button testID="retry-download" label={t('common:retry')} onPress={retryPlan} />
      </>
    );
  }
  if (!plan) return <LoadingState />;
  if (plan.entries.length === 0) {
    return (
      <AppText testID="nothing-to-download" color="textSecondary">
        {t(plan.hostedCount > 0 ? 'upToDate' : 'notHosted')}
      </AppText>
    );
  }
  return (
    <>
      <AppText variant="heading">
        {t('size', { count: plan.entries.length, size: formatByteCount(plan.byteCount) })}
      </AppText>
      <AppText color="textSecondary">{t('offer')}</AppText>
      <Button
        testID="start-download"
        icon={Download}
        label={t('start')}
        onPress={() => {
          dispatch(startDownload(plan));
          onClose();
        }}
      />
    </>
  );
}
