import { Image } from 'expo-image';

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
