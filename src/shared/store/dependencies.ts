import type { Catalog } from '@/shared/content';
import type { UserDatabase } from '@/shared/database';
import type { Services } from '@/shared/services';

/** What components get from `useDependencies`, and thunks and endpoints as their extra argument. */
export interface Dependencies {
  services: Services;
  database: UserDatabase;
  catalog: Catalog;
  /** Returns the bundled asset for an image key of the content. */
  getImage(imageKey: string): number;
}

/** The part that reads and writes the user's records and files. */
export type StorageDependencies = Pick<Dependencies, 'database' | 'services'>;
