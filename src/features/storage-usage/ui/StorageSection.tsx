import { StyleSheet, View } from 'react-native';

import { useByteCountFormatter, useTranslation } from '@/shared/i18n';
import { radii, useColors, type ColorName } from '@/shared/theme';
import { AppText, Card, ErrorState, LoadingState, Row, Section } from '@/shared/ui';

import { useMeasureStorageQuery, type StorageUsage } from '../api/storage-usage-api';

const KINDS: { name: keyof StorageUsage; color: ColorName }[] = [
  { name: 'records', color: 'accent' },
  { name: 'ownPhotos', color: 'edible' },
  { name: 'hdPhotos', color: 'position' },
  { name: 'maps', color: 'neutral' }
];

export function StorageSection() {
  const { t } = useTranslation('settings');
  const { data, isError, refetch } = useMeasureStorageQuery(undefined, {
    refetchOnMountOrArgChange: true
  });
  return (
    <Section title={t('storage.title')}>
      <Card>
        {data && <StorageChart usage={data} />}
        {!data && (isError ? <ErrorState onRetry={refetch} /> : <LoadingState />)}
      </Card>
    </Section>
  );
}

function StorageChart({ usage }: { usage: StorageUsage }) {
  const { t } = useTranslation('settings');
  const colors = useColors();
  const formatByteCount = useByteCountFormatter();
  const totalByteCount = KINDS.reduce((sum, { name }) => sum + usage[name], 0);
  return (
    <>
      <AppText variant="title">{formatByteCount(totalByteCount)}</AppText>
      <View style={styles.bar}>
        {KINDS.map(({ name, color }) => (
          <View key={name} style={{ flex: usage[name], backgroundColor: colors[color] }} />
        ))}
      </View>
      {KINDS.map(({ name, color }) => (
        <Row key={name}>
          <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
          <AppText style={styles.label}>{t(`storage.${name}`)}</AppText>
          <AppText color="textSecondary">{formatByteCount(usage[name])}</AppText>
        </Row>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { height: 10, flexDirection: 'row', borderRadius: radii.full, overflow: 'hidden' },
  swatch: { width: 10, height: 10, borderRadius: radii.full },
  label: { flex: 1 }
});
