import { Image } from 'expo-image';

import {
  baseApi,
  personalDataDeleted,
  RECORD_TAGS,
  useAppDispatch,
  useDependencies,
  type Dependencies
} from '@/shared/store';

import { completeDeletion, deleteRecords } from '../api/delete-personal-data';

/** Also clears the image cache, which can hold copies of the user's photos. */
export async function purgeDeletedData(dependencies: Dependencies): Promise<void> {
  if (await completeDeletion(dependencies)) await Image.clearDiskCache();
}

export function useDataDeletion(): () => Promise<void> {
  const dependencies = useDependencies();
  const dispatch = useAppDispatch();
  return async () => {
    await deleteRecords(dependencies);
    dispatch(personalDataDeleted());
    await purgeDeletedData(dependencies).finally(() =>
      dispatch(baseApi.util.invalidateTags([...RECORD_TAGS]))
    );
  };
}
