import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { changeGuidance } from '@/features/guidance';
import { useCoordinateFormatter } from '@/features/positioning';
import { useTranslation } from '@/shared/i18n';
import { useAppDispatch } from '@/shared/store';
import { BottomSheet, Button, ConfirmationSheet, TextField } from '@/shared/ui';

import { usePoiForm, type PoiFormRequest } from '../state/use-poi-form';
import { AcquisitionStatus } from './AcquisitionStatus';
import { SpeciesChips } from './SpeciesChips';

/** Returns the function that opens the form, and the element to render. */
export function usePoiFormSheet() {
  const [request, setRequest] = useState<PoiFormRequest>();
  return {
    openPoiForm: setRequest as (request: PoiFormRequest) => void,
    poiFormSheet: request && (
      <PoiFormSheet request={request} onClose={() => setRequest(undefined)} />
    )
  };
}

function PoiFormSheet({ request, onClose }: { request: PoiFormRequest; onClose: () => void }) {
  const { t } = useTranslation(['places', 'common']);
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const formatCoordinates = useCoordinateFormatter();
  const form = usePoiForm(request);
  const [isDiscarding, setIsDiscarding] = useState(false);
  const { values, changeValues, acquisition } = form;
  const isGps = request.source === 'gps';
  const isNew = request.source !== 'record';
  const isFixMissing =
    isGps && (!acquisition.isGranted || (acquisition.isComplete && !acquisition.bestFix));

  async function handleSave(shouldOpenDetails: boolean) {
    Keyboard.dismiss();
    const poiId = await form.submitForm();
    if (poiId === undefined) return;
    onClose();
    if (isNew) dispatch(changeGuidance({ target: { poiId } }));
    if (shouldOpenDetails) navigation.navigate('Place', { poiId });
  }

  function handleClose() {
    Keyboard.dismiss();
    if (form.isDirty) setIsDiscarding(true);
    else onClose();
  }

  return (
    <>
      <BottomSheet
        testID="poi-form"
        isOpen={!isDiscarding}
        title={t(`form.titles.${isGps ? request.kind : request.source}`)}
        onClose={handleClose}
      >
        {isGps ? (
          <AcquisitionStatus acquisition={acquisition} />
        ) : (
          <TextField
            testID="poi-coordinates"
            label={t('form.coordinates')}
            value={values.coordinateText}
            hint={form.coordinates ? formatCoordinates(form.coordinates) : t('form.coordinateHint')}
            errorMessage={form.coordinateError}
            autoCapitalize="characters"
            autoCorrect={false}
            onChangeText={(coordinateText) => changeValues({ coordinateText })}
          />
        )}
        <TextField
          testID="poi-name"
          label={t('form.name')}
          value={values.name}
          errorMessage={form.nameError}
          selectTextOnFocus={isNew}
          returnKeyType="done"
          onChangeText={(name) => changeValues({ name })}
        />
        {values.kind === 'find' && (
          <SpeciesChips
            speciesIds={values.speciesIds}
            onChange={(speciesIds) => changeValues({ speciesIds })}
          />
        )}
        <Button
          testID="save-poi"
          label={t('common:save')}
          isBusy={form.isSaving}
          disabled={isFixMissing}
          onPress={() => handleSave(false)}
        />
        {isNew && (
          <Button
            testID="save-poi-with-details"
            variant="outlined"
            label={t('form.saveWithDetails')}
            disabled={isFixMissing || form.isSaving}
            onPress={() => handleSave(true)}
          />
        )}
      </BottomSheet>
      <ConfirmationSheet
        isOpen={isDiscarding}
        isDestructive
        title={t('form.discardTitle')}
        message={t('form.discardMessage')}
        confirmLabel={t('form.discard')}
        onConfirm={onClose}
        onCancel={() => setIsDiscarding(false)}
      />
    </>
  );
}
