import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { selectSettings } from '@/entities/settings';
import { useDependencies } from '@/shared/store';

import type { DownloadServices } from '../api/plan-download';
import { findDownloadBlocker, type DownloadBlocker } from '../model/download-blocker';
import { selectConnectionType } from './photo-download-slice';

/** The only access to `PhotoSource`: `services` is undefined while there is a `blocker`. */
export function useDownloadAccess(): { blocker?: DownloadBlocker; services?: DownloadServices } {
  const { photoSource, fileStore } = useDependencies().services;
  const settings = useSelector(selectSettings);
  const connectionType = useSelector(selectConnectionType);
  const blocker = findDownloadBlocker(photoSource !== undefined, settings, connectionType);
  return useMemo(
    () => (photoSource && !blocker ? { services: { photoSource, fileStore } } : { blocker }),
    [photoSource, fileStore, blocker]
  );
}
