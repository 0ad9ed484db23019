import { useRef, useState } from 'react';

import {
  findNameError,
  useAddPoiMutation,
  useNameErrorMessage,
  usePois,
  useUpdatePoiMutation,
  type Poi
} from '@/entities/poi';
import { formatSignedCoordinates, parseCoordinates, type Coordinates } from '@/shared/geo';
import { useTranslation } from '@/shared/i18n';
import { useSnackbar } from '@/shared/ui';

import { useFixAcquisition } from './use-fix-acquisition';

export type PoiFormRequest =
  | { source: 'gps'; kind: 'find' | 'car' }
  | { source: 'coordinates'; coordinates?: Coordinates }
  | { source: 'record'; poi: Poi };

function useInitialValues(request: PoiFormRequest) {
  const { t } = useTranslation('places');
  const pois = usePois();
  const [initialValues] = useState(() => {
    if (request.source === 'record') {
      const { kind, name, speciesIds } = request.poi;
      return { kind, name, speciesIds, coordinateText: formatSignedCoordinates(request.poi) };
    }
    const kind = request.source === 'gps' ? request.kind : 'find';
    const coordinates = request.source === 'coordinates' ? request.coordinates : undefined;
    const number = pois.filter((poi) => poi.kind === 'find').length + 1;
    return {
      kind,
      name: t(`defaultNames.${kind}`, { number }),
      speciesIds: [] as string[],
      coordinateText: coordinates ? formatSignedCoordinates(coordinates) : ''
    };
  });
  return initialValues;
}

export function usePoiForm(request: PoiFormRequest) {
  const { t } = useTranslation(['places', 'common']);
  const showSnackbar = useSnackbar();
  const initialValues = useInitialValues(request);
  const [values, setValues] = useState(initialValues);
  // Saving can wait 15 s for a fix, during which the form stays editable.
  const latestValues = useRef(initialValues);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [isSaving, setIsSaving] = useState(false);
  // Set before the next render, so that a double tap saves one point.
  const isSubmitLocked = useRef(false);
  const acquisition = useFixAcquisition(request.source === 'gps');
  const [addPoi] = useAddPoiMutation();
  const [updatePoi] = useUpdatePoiMutation();
  const parseResult = parseCoordinates(values.coordinateText);

  function changeValues(changes: Partial<typeof values>) {
    latestValues.current = { ...latestValues.current, ...changes };
    setValues(latestValues.current);
  }

  async function resolvePosition() {
    if (request.source === 'gps') return acquisition.waitForFix();
    if (request.source === 'record' && values.coordinateText === initialValues.coordinateText) {
      return request.poi;
    }
    return parseResult.isValid ? { ...parseResult.coordinates, accuracyM: null } : null;
  }

  async function savePoi(): Promise<string | undefined> {
    const position = await resolvePosition();
    const { kind, name, speciesIds } = latestValues.current;
    if (!position || findNameError(name)) return undefined;
    const { lat, lon, accuracyM } = position;
    const fields = { kind, name: name.trim(), speciesIds, lat, lon, accuracyM };
    if (request.source !== 'record') return (await addPoi(fields).unwrap()).id;
    await updatePoi({ id: request.poi.id, changes: fields }).unwrap();
    return request.poi.id;
  }

  /** Resolves to the id of the saved point, or to undefined when the form must stay open. */
  async function submitForm() {
    setIsSubmitted(true);
    if (isSubmitLocked.current || findNameError(values.name)) return undefined;
    isSubmitLocked.current = true;
    setIsSaving(true);
    const poiId = await savePoi().catch(() => void showSnackbar(t('common:saveFailed')));
    isSubmitLocked.current = poiId !== undefined;
    setIsSaving(false);
    return poiId;
  }

  return {
    values,
    changeValues,
    isDirty: values !== initialValues,
    isSaving,
    acquisition,
    nameError: useNameErrorMessage(values.name, isSubmitted),
    coordinates: parseResult.isValid ? parseResult.coordinates : undefined,
    coordinateError:
      isSubmitted && !parseResult.isValid
        ? t(`coordinateErrors.${parseResult.error.code}`, { value: parseResult.error.value })
        : undefined,
    submitForm
  };
}
