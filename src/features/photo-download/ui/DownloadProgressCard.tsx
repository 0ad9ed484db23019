import { useKeepAwake } from 'expo-keep-awake';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { useByteCountFormatter, useTranslation } from '@/shared/i18n';
import { useAppDispatch } from '@/shared/store';
import { AppText, Button, Card, Column, ProgressBar, Row } from '@/shared/ui';

import type { DownloadPlan } from '../api/plan-download';
import { endDownload, selectProgress } from '../state/photo-download-slice';

export function DownloadProgressCard({ plan }: { plan: DownloadPlan }) {
  const { t } = useTranslation(['downloads', 'common']);
  const dispatch = useAppDispatch();
  const formatByteCount = useByteCountFormatter();
  const { photoCount, byteCount } = useSelector(selectProgress);
  // A screen lock would suspend the app, and the download with it.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <Card testID="download-progress" style={styles.card}>
      <Row isWrapping>
        <Column style={styles.texts}>
          <AppText variant="bodyStrong">{t('downloading')}</AppText>
          <AppText variant="caption" color="textSecondary">
            {t('progress', {
              number: Math.min(photoCount + 1, plan.entries.length),
              total: plan.entries.length,
              size: formatByteCount(byteCount),
              totalSize: formatByteCount(plan.byteCount)
            })}
          </AppText>
        </Column>
        <Button
          testID="cancel-download"
          label={t('common:cancel')}
          variant="outlined"
          isCompact
          onPress={() => dispatch(endDownload())}
        />
      </Row>
      <ProgressBar progress={byteCount / plan.byteCount} label={t('downloading')} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { width: '100%' },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 170 }
});
