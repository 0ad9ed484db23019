export { NewerDatabaseError } from './migrate';
export * as schema from './schema';
export type { SqlConnection, SqlValue } from './sql-connection';
export { deleteStoredValue, readStoredValue, writeStoredValue } from './stored-values';
export { getUserDatabase, USER_DATABASE_NAME } from './user-database';
export type { Orm, UserDatabase } from './user-database';
export { OFFSET_PAGING, orderNewestFirst, PAGE_SIZE } from './paging';
export { containsWord, getSearchWords, isInList } from './text-search';
