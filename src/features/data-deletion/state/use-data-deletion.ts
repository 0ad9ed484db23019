import { Image } from 'expo-image';
import { useEffect } from 'react';

import {
  baseApi,
  personalDataDeleted,
  RECORD_TAGS,
  useAppDispatch,
  useDependencies
} from '@/shared/store';

import { completeDeletion, deleteRecords } from '../api/delete-personal-data';

export function useDataDeletion(): () => Promise<void> {
  const dependencies = useDependencies();
  const dispatch = useAppDispatch();
  return async () => {
    await deleteRecords(dependencies);
    dispatch(personalDataDeleted());
    await completeDeletion(dependencies).finally(() =>
      dispatch(baseApi.util.invalidateTags([...RECORD_TAGS]))
    );
    // The image cache can hold copies of the user's photos.
    await Image.clearDiskCache();
  };
}

export function useDeletionRecovery(): void {
  const dependencies = useDependencies();
  useEffect(() => {
    // After a failure the deletion stays pending, and the next start tries again.
    completeDeletion(dependencies).catch(() => undefined);
  }, [dependencies]);
}
