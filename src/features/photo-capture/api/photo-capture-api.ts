import type { RecordOwner } from '@/entities/record-owner';
import { addPhotos, deleteOrphanedFiles } from '@/entities/user-photo';
import { deleteStoredValue, readStoredValue, writeStoredValue } from '@/shared/database';
import type { ImageSource } from '@/shared/services';
import { baseApi, createQueryFn, type Dependencies } from '@/shared/store';

/** Holds the owner while a picker is open, because Android can destroy the activity meanwhile. */
const PENDING_OWNER_KEY = 'pendingPhotoOwner';

interface CaptureRequest {
  owner: RecordOwner;
  source: ImageSource;
}

interface CaptureResult {
  addedCount: number;
  isDenied?: boolean;
}

async function storeImages(dependencies: Dependencies, owner: RecordOwner, uris: string[]) {
  if (uris.length > 0) await addPhotos(dependencies, { owner, uris });
  return { addedCount: uris.length };
}

/** A failure is ignored: a leftover owner has no pending image and is cleared at the next start. */
async function clearPendingOwner({ database }: Dependencies) {
  await database.write((orm) => deleteStoredValue(orm, PENDING_OWNER_KEY)).catch(() => undefined);
}

async function capturePhotos(dependencies: Dependencies, { owner, source }: CaptureRequest) {
  await dependencies.database.write((orm) => writeStoredValue(orm, PENDING_OWNER_KEY, owner));
  try {
    const result = await dependencies.services.imagePicker.pickImages(source);
    if (result.status === 'picked') return await storeImages(dependencies, owner, result.uris);
    return { addedCount: 0, isDenied: result.status === 'denied' };
  } finally {
    await clearPendingOwner(dependencies);
  }
}

/** Completes what the previous run left: an interrupted pick, and files without a row. */
async function recoverPhotos(dependencies: Dependencies) {
  const { database, services } = dependencies;
  // A failure must not lose the pending pick; the next start tries again.
  await database
    .write((orm) => deleteOrphanedFiles(orm, services.fileStore))
    .catch(() => undefined);
  const owner = await database.read((orm) => readStoredValue<RecordOwner>(orm, PENDING_OWNER_KEY));
  if (!owner) return { addedCount: 0 };
  try {
    return await storeImages(dependencies, owner, await services.imagePicker.takePendingImages());
  } finally {
    await clearPendingOwner(dependencies);
  }
}

export const { useCapturePhotosMutation, useRecoverPhotosMutation } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    capturePhotos: build.mutation<CaptureResult, CaptureRequest>({
      queryFn: createQueryFn(capturePhotos),
      invalidatesTags: ['UserPhoto']
    }),
    recoverPhotos: build.mutation<CaptureResult, void>({
      queryFn: createQueryFn(recoverPhotos),
      invalidatesTags: ['UserPhoto']
    })
  })
});
