import type { SqlConnection } from '@/shared/database';

export interface Clock {
  /** Unix milliseconds. */
  getTime(): number;
}

/** Everything that a test or the browser preview replaces. */
export interface Services {
  openDatabase(name: string): Promise<SqlConnection>;
  clock: Clock;
  /** Returns a random UUID. */
  createId(): string;
}
