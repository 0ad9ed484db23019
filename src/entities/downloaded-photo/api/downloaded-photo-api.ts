import { baseApi, createQueryFn, type Dependencies } from '@/shared/store';

import {
  DOWNLOADED_PHOTO_DIRECTORY,
  getDownloadedPhotoPath,
  listDownloadablePhotos
} from '../model';

/** Tests a few paths, because listing a directory of thousands of files would delay the sheet. */
async function listDownloadedKeys({ catalog, services }: Dependencies, speciesId: string) {
  const remoteKeys: string[] = [];
  for (const { remoteKey } of listDownloadablePhotos(catalog, speciesId)) {
    const isDownloaded = await services.fileStore.hasFile(getDownloadedPhotoPath(remoteKey));
    if (isDownloaded) remoteKeys.push(remoteKey);
  }
  return remoteKeys;
}

async function measureDownloads({ services }: Dependencies) {
  const files = await services.fileStore.listFiles(DOWNLOADED_PHOTO_DIRECTORY);
  const byteCount = files.reduce((sum, file) => sum + file.byteCount, 0);
  return { photoCount: files.length, byteCount };
}

async function deleteDownloads(dependencies: Dependencies, { speciesId }: { speciesId?: string }) {
  const { fileStore } = dependencies.services;
  if (speciesId === undefined) await fileStore.deleteDirectory(DOWNLOADED_PHOTO_DIRECTORY);
  else {
    for (const remoteKey of await listDownloadedKeys(dependencies, speciesId)) {
      await fileStore.deleteFile(getDownloadedPhotoPath(remoteKey));
    }
  }
  return null;
}

export const { useListDownloadedKeysQuery, useMeasureDownloadsQuery, useDeleteDownloadsMutation } =
  baseApi.injectEndpoints({
    endpoints: (build) => ({
      listDownloadedKeys: build.query<string[], string>({
        queryFn: createQueryFn(listDownloadedKeys),
        providesTags: ['DownloadedPhoto']
      }),
      measureDownloads: build.query<{ photoCount: number; byteCount: number }, void>({
        queryFn: createQueryFn(measureDownloads),
        providesTags: ['DownloadedPhoto']
      }),
      /** Without `speciesId`, deletes the downloads of every species. */
      deleteDownloads: build.mutation<null, { speciesId?: string }>({
        queryFn: createQueryFn(deleteDownloads),
        invalidatesTags: ['DownloadedPhoto']
      })
    })
  });
