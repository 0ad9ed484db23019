import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileDown from 'lucide-react-native/icons/file-down';
import MapIcon from 'lucide-react-native/icons/map';
import Trash from 'lucide-react-native/icons/trash';
import Trees from 'lucide-react-native/icons/trees';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { selectSettings } from '@/entities/settings';
import { useByteCountFormatter, useTranslation } from '@/shared/i18n';
import { spacing } from '@/shared/theme';
import {
  AppText,
  Button,
  Column,
  ConfirmationSheet,
  ErrorState,
  IconButton,
  ListCard,
  ListRow,
  LoadingState,
  Notice,
  Row,
  Section,
  useSnackbar
} from '@/shared/ui';

import {
  useImportMapMutation,
  useListImportedMapsQuery,
  useRemoveMapMutation
} from '../api/map-api';
import type { ImportedMap } from '../api/map-files';
import { BUNDLED_SOURCE, getMaxLevel, type TileCoverage } from '../model/tile-source';
import { useShowSource } from '../state/use-source-request';

/** The bundled map and the imported ones, with import and removal. */
export function MapFiles() {
  const { t } = useTranslation(['map', 'forest']);
  const formatByteCount = useByteCountFormatter();
  const showSnackbar = useSnackbar();
  const showSource = useShowSource();
  const { locationEnabled } = useSelector(selectSettings);
  const { data: maps, isError, refetch } = useListImportedMapsQuery();
  const [removeMap, removal] = useRemoveMapMutation();
  const [mapToRemove, setMapToRemove] = useState<ImportedMap>();

  const createShowHandler = (coverage: TileCoverage | null) =>
    coverage && locationEnabled ? () => showSource(coverage) : undefined;
  const describeMap = ({ byteCount, coverage }: ImportedMap) =>
    coverage
      ? t('files.details', { size: formatByteCount(byteCount), maxZoom: getMaxLevel(coverage) })
      : t('files.unreadable');

  async function confirmRemoval({ path }: ImportedMap) {
    const { error } = await removeMap(path);
    setMapToRemove(undefined);
    showSnackbar(t(error ? 'files.removeFailed' : 'files.removed'));
  }

  return (
    <>
      <AppText color="textSecondary">
        {t(locationEnabled ? 'files.intro' : 'files.locationOff')}
      </AppText>
      <ListCard>
        <ListRow
          testID="bundled-map"
          icon={Trees}
          title={t('forest:name')}
          subtitle={t('files.bundled')}
          onPress={createShowHandler(BUNDLED_SOURCE)}
        />
        {maps?.map((map) => (
          <Row key={map.path} gap="xs" style={styles.row}>
            <Column isFlexible>
              <ListRow
                testID="imported-map"
                icon={MapIcon}
                title={map.title}
                subtitle={describeMap(map)}
                trailing={false}
                onPress={createShowHandler(map.coverage)}
              />
            </Column>
            <IconButton
              testID="remove-map"
              icon={Trash}
              color="textSecondary"
              fill="none"
              label={t('files.removeLabel', { title: map.title })}
              onPress={() => setMapToRemove(map)}
            />
          </Row>
        ))}
      </ListCard>
      {!maps && (isError ? <ErrorState onRetry={refetch} /> : <LoadingState />)}
      <MapImport />
      {mapToRemove && (
        <ConfirmationSheet
          isOpen
          isDestructive
          isBusy={removal.isLoading}
          title={t('files.removeTitle')}
          message={t('files.removeMessage', { title: mapToRemove.title })}
          confirmLabel={t('files.remove')}
          onConfirm={() => confirmRemoval(mapToRemove)}
          onCancel={() => setMapToRemove(undefined)}
        />
      )}
    </>
  );
}

function MapImport() {
  const { t } = useTranslation('map');
  const [importMap, { data, isError, isLoading }] = useImportMapMutation();
  const outcome = isError ? 'failed' : data;
  const isSuccess = outcome === 'imported' || outcome === 'duplicate';
  return (
    <Section title={t('files.importTitle')}>
      <AppText>{t('files.importMessage')}</AppText>
      <Button
        testID="import-map"
        icon={FileDown}
        label={t('files.import')}
        isBusy={isLoading}
        onPress={() => importMap()}
      />
      {outcome && outcome !== 'canceled' && (
        <Notice
          testID="map-import-outcome"
          tone={isSuccess ? 'edible' : 'danger'}
          icon={isSuccess ? CircleCheck : TriangleAlert}
          title={t(`files.outcomes.${outcome}.title`)}
          message={t(`files.outcomes.${outcome}.message`)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ row: { paddingRight: spacing.xs } });
