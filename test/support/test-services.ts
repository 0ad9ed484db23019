import { randomUUID } from 'node:crypto';

import { createTemporaryDirectory } from './temporary-directory';
import { createDatabaseOpener } from './test-database';

/** Real SQLite and real files in `directory`, and the fakes of the browser preview. */
export function createTestServices(directory = createTemporaryDirectory()) {
  return {
    directory,
    openDatabase: createDatabaseOpener(directory),
    clock: { getTime: Date.now },
    createId: randomUUID
  };
}
