import { sql } from 'drizzle-orm';

import { DOWNLOADED_PHOTO_DIRECTORY } from '@/entities/downloaded-photo';
import { USER_PHOTO_DIRECTORY } from '@/entities/user-photo';
import { MAP_DIRECTORY } from '@/features/tile-map';
import type { FilePath } from '@/shared/services';
import { baseApi, createQueryFn, RECORD_TAGS, type Dependencies } from '@/shared/store';

async function measureStorage({ database, services: { fileStore } }: Dependencies) {
  async function measureDirectory(path: FilePath) {
    return (await fileStore.listFiles(path)).reduce((sum, { byteCount }) => sum + byteCount, 0);
  }
  const [row] = await database.read((orm) =>
    orm.values<[number]>(
      sql`select (page_count - freelist_count) * page_size
        from pragma_page_count, pragma_freelist_count, pragma_page_size`
    )
  );
  return {
    records: row?.[0] ?? 0,
    hdPhotos: await measureDirectory(DOWNLOADED_PHOTO_DIRECTORY),
    maps: await measureDirectory(MAP_DIRECTORY),
    ownPhotos: await measureDirectory(USER_PHOTO_DIRECTORY)
  };
}

/** Byte counts by kind of data. */
export type StorageUsage = Awaited<ReturnType<typeof measureStorage>>;

export const { useMeasureStorageQuery } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    measureStorage: build.query<StorageUsage, void>({
      queryFn: createQueryFn(measureStorage),
      providesTags: RECORD_TAGS
    })
  })
});
