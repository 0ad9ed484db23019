import type { schema } from '@/shared/database';

export type IdentificationSession = typeof schema.identificationSessions.$inferSelect;
