import type { SqlConnection } from '@/shared/database';

import type { FilePath } from './file-store';

/** Opens MBTiles files. A file that is not a database may be rejected only by the first query. */
export interface TileDatabases {
  /** Copies the bundled asset to the database directory once per `name`, then opens the copy. */
  openAsset(name: string, assetId: number): Promise<SqlConnection>;
  openFile(path: FilePath): Promise<SqlConnection>;
}
